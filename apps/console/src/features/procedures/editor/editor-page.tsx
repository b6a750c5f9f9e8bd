import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useParams } from 'react-router';

import { RecordPage } from '../../../components/record-page';
import { Editor } from './editor';
import { fetchProcedureState } from './use-draft';

export function EditorPage(): ReactNode {
  const { id = '' } = useParams();
  // Fetched once per visit and never from the cache: from then on the editor owns the state.
  const query = useQuery({
    queryKey: ['procedure-editor', id],
    queryFn: () => fetchProcedureState(id),
    staleTime: 'static',
    gcTime: 0,
  });

  return (
    <RecordPage title="Procedure" parent={{ to: '/procedures', label: 'Procedures' }} query={query}>
      {(state) => <Editor key={id} initialState={state} />}
    </RecordPage>
  );
}
