import { Banner, Button, type IconName, Text } from '@gaugewalk/ui';
import type { ReactNode } from 'react';

import { useIsConnected, useNow } from '../../../shell';
import { formatLastSync } from '../../sync-status/queue-labels';
import type { SignInState } from '../use-sign-in';

/** The icons of transient errors by code. These errors are shown in the warning tone. */
const WARNING_ICONS: Partial<Record<string, IconName>> = {
  no_connection: 'wifi-off',
  throttled: 'timer-sand',
};

interface SignInFooterProps {
  form: SignInState;
  lastSyncAt: string | null;
}

export function SignInFooter({ form, lastSyncAt }: SignInFooterProps): ReactNode {
  const { formError, isSubmitting, submitForm } = form;
  const now = useNow();
  const isConnected = useIsConnected();
  const isServerUnreachable = isConnected && formError?.code === 'no_connection';
  const warningIcon = formError ? WARNING_ICONS[formError.code] : undefined;

  return (
    <>
      {formError && (
        <Banner
          tone={warningIcon ? 'warning' : 'danger'}
          icon={warningIcon}
          title={formError.message}
          message={
            isServerUnreachable ? 'The server did not answer. Check its address.' : undefined
          }
        />
      )}
      <Button label="Sign in" loading={isSubmitting} onPress={submitForm} />
      <Text variant="secondary" className="text-center">
        {formatLastSync(lastSyncAt, now)}
      </Text>
    </>
  );
}
