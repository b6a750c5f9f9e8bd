import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useSession } from '../use-session';
import { ErrorScreen } from './error-screen';

export function UnknownRouteScreen(): ReactNode {
  const { account } = useSession();
  return (
    <ErrorScreen
      icon="map-marker-question-outline"
      title="This screen doesn’t exist"
      message="The link may be out of date."
      actionLabel={account ? 'Go to Procedures' : 'Go to sign-in'}
      onAction={() => router.dismissTo(account ? '/' : '/sign-in')}
    />
  );
}
