import { IconButton, Screen, SearchField, SegmentedControl, TabHeader } from '@gaugewalk/ui';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';

import { VirtualList } from '../../components/virtual-list';
import { SyncIndicator } from '../sync-status/components/sync-indicator';
import { DownloadFooter } from './components/download-footer';
import { ProcedureCard } from './components/procedure-card';
import { ProceduresEmptyState } from './components/procedures-empty-state';
import { useDownload } from './use-download';
import { useProcedures } from './use-procedures';

const FILTER_OPTIONS = [
  { value: 'all', label: 'All' },
  { value: 'in_progress', label: 'In progress' },
  { value: 'completed_today', label: 'Completed today' },
] as const;

export function ProceduresScreen(): ReactNode {
  const { matches, hasProcedures, query, setQuery, filter, setFilter } = useProcedures();
  const download = useDownload();
  const isKeyboardVisible = useKeyboardState((state) => state.isVisible);
  // The list's spinner is for a pull only: showing it for the button would shift the rows.
  const [isRefreshGesture, setIsRefreshGesture] = useState(false);

  function startDownload(isGesture: boolean): void {
    setIsRefreshGesture(isGesture);
    download.start();
  }

  function clearFilters(): void {
    setQuery('');
    setFilter('all');
  }

  return (
    <Screen
      hasTabBar
      scroll={false}
      header={<TabHeader title="Procedures" action={<SyncIndicator />} />}
      footer={
        !isKeyboardVisible && (
          <DownloadFooter
            download={{ ...download, start: () => startDownload(false) }}
            isPrimary={!hasProcedures}
          />
        )
      }
    >
      {hasProcedures && (
        <View className="gap-3 px-4 pb-3">
          <View className="flex-row items-center gap-2">
            <SearchField
              label="Search procedures"
              placeholder="Title, code or asset"
              className="flex-1"
              value={query}
              onChangeText={setQuery}
            />
            <IconButton
              variant="soft"
              icon="barcode-scan"
              label="Scan an asset"
              className="h-13 w-13"
              onPress={() => router.navigate('/assets/scan')}
            />
          </View>
          <SegmentedControl
            label="Filter"
            options={FILTER_OPTIONS}
            value={filter}
            onChange={setFilter}
          />
        </View>
      )}
      {matches.length === 0 ? (
        <ProceduresEmptyState
          hasProcedures={hasProcedures}
          isDownloading={download.isRunning}
          query={query}
          filter={filter}
          onClearFilters={clearFilters}
        />
      ) : (
        <VirtualList
          scrollResetKey={`${filter}:${query}`}
          data={matches}
          estimatedItemSize={90}
          keyExtractor={({ item }) => item.procedure.id}
          refreshing={isRefreshGesture && download.isRunning}
          onRefresh={() => startDownload(true)}
          renderItem={({ item: { item, matchedAssetName } }) => (
            <ProcedureCard status={item} filter={filter} matchedAssetName={matchedAssetName} />
          )}
        />
      )}
    </Screen>
  );
}
