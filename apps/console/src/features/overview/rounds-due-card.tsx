import type { Overview } from '@gaugewalk/domain/console/rounds';
import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { appendQuery } from '../../api/client';
import { Card } from '../../components/card';
import { QueryState } from '../../components/query-state';
import { EmptyRow, LinkRow, RowList } from '../../components/row-list';
import { CellText, RowLink } from '../../components/table';
import { AssetIcon } from '../assets/asset-icon';
import { DueBadge, LatestActivity } from '../rounds/due-status';

export function RoundsDueCard({ query }: { query: UseQueryResult<Overview> }): ReactNode {
  return (
    <Card
      title="Rounds due"
      actions={
        <Link to="/rounds" className="link text-sm">
          All rounds
        </Link>
      }
    >
      <QueryState query={query}>
        {({ due_procedures }) =>
          due_procedures.length === 0 ? (
            <EmptyRow>No procedure has a schedule. Add one in the procedure editor.</EmptyRow>
          ) : (
            <RowList>
              {due_procedures.map((procedure) => (
                <LinkRow key={procedure.id}>
                  <AssetIcon assetType={procedure.asset_type} />
                  <CellText
                    title={
                      <RowLink to={appendQuery('/runs', { search: procedure.code })}>
                        {procedure.title}
                      </RowLink>
                    }
                    detail={<LatestActivity procedure={procedure} />}
                  />
                  <DueBadge due={procedure.due} />
                </LinkRow>
              ))}
            </RowList>
          )
        }
      </QueryState>
    </Card>
  );
}
