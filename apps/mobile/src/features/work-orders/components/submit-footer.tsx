import type { Priority } from '@gaugewalk/domain';
import { Banner, Button, Icon, type IconName, Text, type ThemeColor } from '@gaugewalk/ui';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useAppSelector, useIsConnected } from '../../../shell';
import { selectIsSessionExpired } from '../../../state';
import type { DraftEditor } from '../../drafts/use-draft-editor';

const FIELD_NAMES = { asset_id: 'asset', title: 'title', description: 'description' };

interface StatusLine {
  icon: IconName;
  text: string;
  color: ThemeColor;
}

/** Says what keeps the request from being sent now, or returns null. */
function useUploadStatusLine(priority: Priority): StatusLine | null {
  const isConnected = useIsConnected();
  const isSessionExpired = useAppSelector(selectIsSessionExpired);
  if (isConnected && !isSessionExpired) return null;

  const icon = isConnected ? 'account-clock-outline' : 'wifi-off';
  const cause = isConnected ? 'Session expired.' : 'No signal.';
  if (priority === 'urgent') {
    return { icon, text: `${cause} Call the control room too.`, color: 'danger' };
  }
  const outcome = `It will send ${isConnected ? 'after sign-in' : 'when you reconnect'}.`;
  return { icon, text: `${cause} ${outcome}`, color: 'muted-foreground' };
}

/** The invalid fields can be scrolled out of view when the button is pressed. */
function getValidationLine(
  fieldErrors: DraftEditor<'work_order'>['fieldErrors'],
): StatusLine | null {
  const names = Object.entries(FIELD_NAMES).flatMap(([key, name]) =>
    fieldErrors[key] ? name : [],
  );
  if (names.length === 0) return null;
  const text = `Not submitted. Check the ${names.join(' and ')}.`;
  return { icon: 'alert-circle-outline', text, color: 'danger' };
}

interface SubmitFooterProps {
  editor: DraftEditor<'work_order'>;
  priority: Priority;
  label: string;
}

export function SubmitFooter({ editor, priority, label }: SubmitFooterProps): ReactNode {
  const uploadStatusLine = useUploadStatusLine(priority);
  const statusLine = getValidationLine(editor.fieldErrors) ?? uploadStatusLine;

  return (
    <>
      {editor.errorMessage !== null && <Banner tone="danger" title={editor.errorMessage} />}
      {statusLine && (
        <View className="-my-1 flex-row items-center justify-center gap-1.5">
          <Icon name={statusLine.icon} size={18} color={statusLine.color} />
          <Text variant="secondary" color={statusLine.color} className="shrink">
            {statusLine.text}
          </Text>
        </View>
      )}
      <Button label={label} loading={editor.isSaving} onPress={editor.saveAndLeave} />
    </>
  );
}
