import { Banner } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

interface ControlRoomNoticeProps {
  /** Names the record, such as `This safety log`. */
  subject: string;
}

/** For an urgent request or a safety log that the server does not have yet. */
export function ControlRoomNotice({ subject }: ControlRoomNoticeProps): ReactNode {
  return (
    <Banner
      tone="danger"
      icon="phone-alert-outline"
      title="Not sent. Call the control room."
      message={`${subject} is only on this phone. Nobody else can see it yet.`}
    />
  );
}
