import { useEffect, useState } from 'react';

import { useServices } from './use-services';

/** A hint only: the phone can have a network and still not reach the server. */
export function useIsConnected(): boolean {
  const { connectivity } = useServices();
  const [isConnected, setIsConnected] = useState(true);
  useEffect(() => connectivity.subscribe(setIsConnected), [connectivity]);
  return isConnected;
}
