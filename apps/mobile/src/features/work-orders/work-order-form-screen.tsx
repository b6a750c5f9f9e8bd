import {
  capitalizeText,
  MAX_TEXT_LENGTH,
  MAX_WORK_ORDER_TITLE_LENGTH,
  PRIORITY_DESCRIPTIONS,
  prioritySchema,
} from '@gaugewalk/domain';
import { Screen, Select, StackHeader, TextField, TONE_STYLES } from '@gaugewalk/ui';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingEntryScreen } from '../../components/missing-entry-screen';
import { goBack } from '../../shell';
import type { Draft } from '../../state';
import { AssetField } from '../assets/components/asset-field';
import { DiscardDialog } from '../drafts/discard-dialog';
import { useDraft, useDraftEditor } from '../drafts/use-draft-editor';
import { PhotoField } from '../photos/components/photo-field';
import { NoteReuseOffer } from './components/note-reuse-offer';
import { OpenWorkOrders } from './components/open-work-orders';
import { SubmitFooter } from './components/submit-footer';
import { TaskLinkRow } from './components/task-link-row';
import { useLinkedTask } from './use-linked-task';
import { PRIORITY_BADGES } from './work-order-badges';

/** A counter appears once a text has reached this fraction of its limit. */
const COUNTER_THRESHOLD = 0.8;

const PRIORITY_OPTIONS = prioritySchema.options.map((value) => {
  const { label, icon, tone } = PRIORITY_BADGES[value];
  const description = capitalizeText(PRIORITY_DESCRIPTIONS[value]);
  return { value, label, icon, description, color: TONE_STYLES[tone].color };
});

export function WorkOrderFormScreen(): ReactNode {
  const { draftId, noteParentId } = useLocalSearchParams<{
    draftId: string;
    noteParentId?: string;
  }>();
  const draft = useDraft('work_order', draftId);
  if (draft) return <WorkOrderForm key={draft.id} draft={draft} noteParentId={noteParentId} />;
  return <MissingEntryScreen title="This form is closed" message="Look for it under Requests." />;
}

interface WorkOrderFormProps {
  draft: Draft<'work_order'>;
  /** The result id that the task has reserved, when it has no result yet. */
  noteParentId: string | undefined;
}

function WorkOrderForm({ draft, noteParentId }: WorkOrderFormProps): ReactNode {
  const { asset_id: assetId, title, description, priority } = draft.fields;
  const editor = useDraftEditor(draft, { text: `${title}${description}`, keepsNewDraft: true });
  const { isEdit, hasChanges, fieldErrors, updateFields } = editor;
  const linkedTask = useLinkedTask(draft.fields);
  const resultId = draft.fields.result_id ?? noteParentId;
  const isDraftSaved = hasChanges && !isEdit && editor.errorMessage === null;

  return (
    <Screen
      header={
        <StackHeader
          title={isEdit ? 'Edit request' : 'Work order request'}
          subtitle={isDraftSaved ? 'Draft saved' : undefined}
          onClose={goBack}
        />
      }
      footer={
        <SubmitFooter
          editor={editor}
          priority={priority}
          label={isEdit ? 'Save changes' : 'Submit request'}
        />
      }
    >
      <AssetField
        assetId={assetId}
        error={fieldErrors.asset_id}
        onChange={(asset_id) => updateFields({ asset_id })}
      >
        {linkedTask && <TaskLinkRow subject={linkedTask} />}
      </AssetField>
      {assetId !== null && <OpenWorkOrders assetId={assetId} excludedId={draft.id} />}
      {resultId !== undefined && !isEdit && (
        <NoteReuseOffer
          draft={draft}
          noteParentId={resultId}
          onChangeDescription={(text) => updateFields({ description: text })}
        />
      )}
      <TextField
        label="Title"
        placeholder="What is wrong?"
        returnKeyType="done"
        maxLength={MAX_WORK_ORDER_TITLE_LENGTH}
        showCounter={title.length >= MAX_WORK_ORDER_TITLE_LENGTH * COUNTER_THRESHOLD}
        value={title}
        error={fieldErrors.title}
        onChangeText={(text) => updateFields({ title: text })}
      />
      <TextField
        multiline
        label="Description"
        placeholder="Where is it, and how bad? (optional)"
        inputClassName="min-h-22"
        maxLength={MAX_TEXT_LENGTH}
        showCounter={description.length >= MAX_TEXT_LENGTH * COUNTER_THRESHOLD}
        value={description}
        error={fieldErrors.description}
        onChangeText={(text) => updateFields({ description: text })}
      />
      <Select
        label="Priority"
        options={PRIORITY_OPTIONS}
        value={priority}
        onChange={(value) => updateFields({ priority: value })}
      />
      <PhotoField draft={draft} />
      <DiscardDialog
        editor={editor}
        title={isEdit ? 'Discard your changes?' : 'Discard this request?'}
        message={isEdit ? 'The request stays as it was.' : 'It could not be saved as a draft.'}
      />
    </Screen>
  );
}
