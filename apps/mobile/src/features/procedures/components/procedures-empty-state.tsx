import { EmptyState } from '@gaugewalk/ui';
import type { ComponentProps, ReactNode } from 'react';
import { ScrollView } from 'react-native';

import type { ProcedureFilter } from '../procedure-status';

interface ProceduresEmptyStateProps {
  hasProcedures: boolean;
  isDownloading: boolean;
  query: string;
  filter: ProcedureFilter;
  onClearFilters(): void;
}

function getContent({
  hasProcedures,
  isDownloading,
  query,
  filter,
  onClearFilters,
}: ProceduresEmptyStateProps): ComponentProps<typeof EmptyState> {
  if (!hasProcedures) {
    return {
      icon: 'clipboard-arrow-down-outline',
      title: isDownloading ? 'Downloading procedures…' : 'No procedures yet — tap Download latest',
      message: 'Once they are on this phone, they work without signal.',
    };
  }
  const action = {
    label: 'Show all procedures',
    variant: 'secondary',
    size: 'sm',
    onPress: onClearFilters,
  } as const;
  if (query.trim() !== '') {
    const message = 'Try part of a title, a code or an asset’s name.';
    return { icon: 'magnify', tone: 'neutral', title: 'No procedures match', message, action };
  }
  return filter === 'in_progress'
    ? { icon: 'walk', title: 'No runs in progress', message: 'Start one from a procedure.', action }
    : {
        icon: 'clipboard-check-outline',
        title: 'Nothing completed today',
        message: 'Finished rounds appear here.',
        action,
      };
}

export function ProceduresEmptyState(props: ProceduresEmptyStateProps): ReactNode {
  return (
    <ScrollView keyboardShouldPersistTaps="handled" contentContainerClassName="grow">
      <EmptyState {...getContent(props)} className="py-4" />
    </ScrollView>
  );
}
