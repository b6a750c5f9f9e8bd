import { MAX_TEXT_LENGTH } from '@gaugewalk/domain';
import { Banner, Button, Screen, StackHeader, TextField } from '@gaugewalk/ui';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { MissingEntryScreen } from '../../components/missing-entry-screen';
import { goBack, useIsConnected } from '../../shell';
import type { Draft } from '../../state';
import { AssetField } from '../assets/components/asset-field';
import { DiscardDialog } from '../drafts/discard-dialog';
import { useDraft, useDraftEditor } from '../drafts/use-draft-editor';
import { PhotoField } from '../photos/components/photo-field';
import { CategoryField } from './components/category-field';

export function LogEditorScreen(): ReactNode {
  const { draftId } = useLocalSearchParams<{ draftId: string }>();
  const draft = useDraft('log', draftId);
  if (draft) return <LogEditor key={draft.id} draft={draft} />;
  return (
    <MissingEntryScreen title="This log is closed" message="It has been saved or discarded." />
  );
}

function LogEditor({ draft }: { draft: Draft<'log'> }): ReactNode {
  const isConnected = useIsConnected();
  const { category, text, asset_id: assetId } = draft.fields;
  const isCorrection = draft.fields.corrected_log_id !== null;
  const editor = useDraftEditor(draft, { text });
  const { isEdit } = editor;
  const newLogTitle = isCorrection ? 'Correct log' : 'New log';

  return (
    <Screen
      contentClassName="gap-4"
      header={<StackHeader title={isEdit ? 'Edit log' : newLogTitle} onClose={goBack} />}
      footer={
        <>
          {editor.errorMessage !== null && <Banner tone="danger" title={editor.errorMessage} />}
          <Button label="Save log" loading={editor.isSaving} onPress={editor.saveAndLeave} />
        </>
      }
    >
      {isCorrection && (
        <Banner
          title="A correction is a new log"
          message="The original is kept, with its photos, and marked as corrected."
        />
      )}
      <CategoryField
        category={category}
        onChange={(nextCategory) => editor.updateFields({ category: nextCategory })}
      />
      {category === 'safety' && !isConnected && (
        <Banner
          tone="danger"
          icon="phone-alert-outline"
          title="No signal. Call the control room."
          message="Nobody can see this log until you reconnect."
        />
      )}
      <TextField
        multiline
        showCounter
        label="What happened?"
        maxLength={MAX_TEXT_LENGTH}
        value={text}
        error={editor.fieldErrors.text}
        onChangeText={(nextText) => editor.updateFields({ text: nextText })}
      />
      <AssetField
        isOptional
        assetId={assetId}
        onChange={(asset_id) => editor.updateFields({ asset_id })}
      />
      <PhotoField draft={draft} />
      <DiscardDialog
        editor={editor}
        title={isEdit ? 'Discard your changes?' : 'Discard this log?'}
        message={isEdit ? 'The log stays as it was.' : 'Its text and photos have not been saved.'}
      />
    </Screen>
  );
}
