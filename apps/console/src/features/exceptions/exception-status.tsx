import type { ExceptionDetail } from '@gaugewalk/domain/console/exceptions';
import type { ReactNode } from 'react';

import { Banner } from '../../components/banner';
import { useSiteTime } from '../../hooks/use-site-time';
import { isOpenException } from '../review/open-exception';

/** Renders the reason why `exception` needs no review, or nothing while it is open. */
export function ExceptionStatus({ exception }: { exception: ExceptionDetail }): ReactNode {
  const { formatTime } = useSiteTime();
  if (isOpenException(exception)) return null;
  if (exception.corrected) {
    return <Banner title="Corrected">The operator replaced this value. The run shows both.</Banner>;
  }
  if (exception.not_applicable) {
    return <Banner title="Not applicable">Another answer in the run hides this task.</Banner>;
  }
  if (exception.acknowledged_at === null) {
    return <Banner tone="success">This result is within its limits and needs no review.</Banner>;
  }
  return (
    <Banner
      tone="success"
      title={`Acknowledged by ${exception.acknowledger_name} · ${formatTime(exception.acknowledged_at)}`}
    >
      <span className="whitespace-pre-line">{exception.acknowledgement_comment}</span>
    </Banner>
  );
}
