import { Banner, Button, IconButton, Screen, StackHeader, Text } from '@gaugewalk/ui';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactNode, useState } from 'react';

import { MissingEntryScreen } from '../../components/missing-entry-screen';
import { goBack, useAccount, useAppSelector } from '../../shell';
import { deleteLog, isUnsynced, type LogView, selectLog, selectLogs } from '../../state';
import { RemovalDialog } from '../drafts/removal-dialog';
import { useLastDefined } from '../drafts/use-last-defined';
import { ControlRoomNotice } from '../sync-status/components/control-room-notice';
import { UploadFailureBanner } from '../sync-status/components/upload-failure-banner';
import { LogContent } from './components/log-content';
import { useOpenLogEditor } from './use-open-log-editor';

export function LogDetailScreen(): ReactNode {
  const { logId } = useLocalSearchParams<{ logId: string }>();
  const log = useLastDefined(useAppSelector((state) => selectLog(state, logId)));
  if (log?.id === logId) return <LogDetail key={log.id} log={log} />;
  return (
    <MissingEntryScreen
      title="This log isn’t on this phone"
      message="It was deleted, or is over 30 days old."
    />
  );
}

function LogDetail({ log }: { log: LogView }): ReactNode {
  const { user } = useAccount();
  const { openExistingLog, openCorrection, error } = useOpenLogEditor();
  const [isDeleting, setIsDeleting] = useState(false);
  const correction = useAppSelector((state) =>
    selectLogs(state).find(({ corrected_log_id }) => corrected_log_id === log.id),
  );
  const original = useAppSelector((state) => selectLog(state, log.corrected_log_id ?? ''));
  const isEditable = isUnsynced(log);
  const isCorrectable = !isEditable && !correction && log.user_id === user.id;

  const deleteButton = (
    <IconButton icon="trash-can-outline" label="Delete log" onPress={() => setIsDeleting(true)} />
  );
  const footer = (
    <>
      {error && <Banner tone="danger" title={error.message} />}
      <Text variant="secondary" className="text-center">
        {isEditable
          ? 'Only on this phone. You can change it until it syncs.'
          : 'This log has been sent, so it can’t be changed.'}
      </Text>
      <Button
        variant={isEditable ? 'primary' : 'soft'}
        icon="pencil-outline"
        label={isEditable ? 'Edit log' : 'Write a correction'}
        onPress={() => (isEditable ? openExistingLog(log.id) : openCorrection(log))}
      />
    </>
  );

  return (
    <Screen
      header={<StackHeader title="Log" onBack={goBack} action={isEditable && deleteButton} />}
      footer={(isEditable || isCorrectable) && footer}
    >
      {isEditable && log.category === 'safety' && <ControlRoomNotice subject="This safety log" />}
      <UploadFailureBanner type="log" record={log} />
      {correction && (
        <Banner
          icon="history"
          title="This log was corrected"
          message="Read the correction."
          onPress={() => router.replace(`/logs/${correction.id}`)}
        />
      )}
      {original && (
        <Banner
          icon="pencil-outline"
          title="This corrects an earlier log"
          message="Read the original."
          onPress={() => router.replace(`/logs/${original.id}`)}
        />
      )}
      <LogContent log={log} />
      {isDeleting && (
        <RemovalDialog
          title="Delete this log?"
          message="Its text and photos will be deleted. This can’t be undone."
          confirmLabel="Delete"
          command={deleteLog(log.id)}
          onCancel={() => setIsDeleting(false)}
          onRemoved={() => {
            setIsDeleting(false);
            goBack();
          }}
        />
      )}
    </Screen>
  );
}
