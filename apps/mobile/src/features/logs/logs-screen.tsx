import { formatTimeOfDay } from '@gaugewalk/domain';
import { Banner, Button, EmptyState, Screen, TabHeader } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { SectionList } from '../../components/section-list';
import { useFocusedSelector, useNow } from '../../shell';
import { selectOwnLogs } from '../../state';
import { LogRow } from './components/log-row';
import { LogsListHeader } from './components/logs-list-header';
import { groupLogsByDay, type LogRowData } from './log-days';
import { useOpenLogEditor } from './use-open-log-editor';

function renderLogRow({ log, isCorrected }: LogRowData): ReactNode {
  const byline = formatTimeOfDay(new Date(log.created_at));
  return <LogRow log={log} byline={byline} isCorrected={isCorrected} />;
}

export function LogsScreen(): ReactNode {
  const logs = useFocusedSelector(selectOwnLogs);
  const now = useNow();
  const { openNewLog, openExistingLog, error } = useOpenLogEditor();
  const listHeader = <LogsListHeader logs={logs} onResumeDraft={openExistingLog} />;

  return (
    <Screen
      hasTabBar
      scroll={logs.length === 0}
      contentClassName="pt-0"
      header={<TabHeader title="Logs" />}
      footer={
        <>
          {error && <Banner tone="danger" title={error.message} />}
          <Button icon="plus" label="New log" onPress={() => openNewLog()} />
        </>
      }
    >
      {logs.length === 0 ? (
        <>
          {listHeader}
          <EmptyState
            icon="notebook-outline"
            title="No logs yet"
            message="Write down anything that isn’t part of a round. It works without signal."
          />
        </>
      ) : (
        <SectionList
          header={listHeader}
          sections={groupLogsByDay(logs, now)}
          renderRow={renderLogRow}
        />
      )}
    </Screen>
  );
}
