import { joinDetails, LOG_CATEGORY_LABELS, type LogCategory } from '@gaugewalk/domain';
import type { ReviewLog } from '@gaugewalk/domain/console/logs';
import {
  mdiEyeOutline,
  mdiNoteTextOutline,
  mdiShieldAlertOutline,
  mdiSwapHorizontal,
} from '@mdi/js';
import { clsx } from 'clsx';
import type { ReactNode } from 'react';
import { Link } from 'react-router';

import { Badge } from '../../components/badge';
import { IconTile } from '../../components/icon';
import { useSiteTime } from '../../hooks/use-site-time';
import { Annotation, NoteList } from '../review/annotation';
import { PhotoStrip } from '../review/photo-strip';
import { WrongClockBadge } from '../review/wrong-clock';

const CATEGORY_ICONS: Record<LogCategory, string> = {
  shift: mdiSwapHorizontal,
  observation: mdiEyeOutline,
  safety: mdiShieldAlertOutline,
  other: mdiNoteTextOutline,
};

export function LogEntry({ log }: { log: ReviewLog }): ReactNode {
  const { formatTime } = useSiteTime();
  const isCorrected = log.correction_text !== null;

  return (
    <li className="flex break-inside-avoid items-start gap-3 p-4">
      <IconTile
        path={CATEGORY_ICONS[log.category]}
        tone={log.category === 'safety' ? 'warning' : 'neutral'}
      />
      <div className="flex max-w-3xl min-w-0 flex-1 flex-col gap-2">
        <div>
          <div className="flex flex-wrap items-center gap-x-2">
            <span className="font-semibold">{LOG_CATEGORY_LABELS[log.category]}</span>
            <span className="text-muted-foreground text-sm wrap-anywhere">
              {joinDetails(log.display_name, formatTime(log.created_at))}
            </span>
            {log.asset && (
              <Link to={`/assets/${log.asset.id}`} className="link text-sm wrap-anywhere">
                {log.asset.name}
              </Link>
            )}
            {log.corrected_log_id && <Badge tone="primary">Correction</Badge>}
            {isCorrected && <Badge>Corrected later</Badge>}
            {log.clock_wrong && <WrongClockBadge />}
          </div>
          <p
            className={clsx(
              'wrap-anywhere whitespace-pre-line',
              isCorrected && 'text-muted-foreground line-through',
            )}
          >
            {log.text}
          </p>
        </div>
        <PhotoStrip photos={log} />
        <div className="flex flex-col gap-2 border-l-2 pl-3 empty:hidden">
          {log.original_text !== null && <Annotation heading="Replaces" text={log.original_text} />}
          {isCorrected && <Annotation heading="Corrected to" text={log.correction_text} />}
          <NoteList notes={log.notes} heading="Note" isCompact />
        </div>
      </div>
    </li>
  );
}
