import { useEffect, useState } from 'react';

import type { PhotoSize, PhotoSource } from '../../api/sync-api';
import { useAccount, useIsConnected } from '../../shell';

interface PhotoSourceState {
  status: 'loading' | 'ready' | 'offline' | 'failed';
  /** Defined while `status` is `ready`. */
  source?: PhotoSource;
  reportFailure(): void;
  retry(): void;
}

/** Resolves the file on this phone, or the server's copy. The caller is keyed by `photoId`. */
export function usePhotoSource(photoId: string, size: PhotoSize): PhotoSourceState {
  const account = useAccount();
  const isConnected = useIsConnected();
  const [source, setSource] = useState<PhotoSource>();
  const [hasFailed, setHasFailed] = useState(false);

  useEffect(() => {
    if (hasFailed) return;
    account.getPhotoSource(photoId, size).then(setSource, () => setHasFailed(true));
  }, [account, photoId, size, hasFailed]);

  // A load that failed is repeated after the connection has been lost and restored.
  if (hasFailed && !isConnected && isRemote(source)) setHasFailed(false);

  const actions = { reportFailure: () => setHasFailed(true), retry: () => setHasFailed(false) };
  if (isRemote(source) && !isConnected) return { status: 'offline', ...actions };
  if (hasFailed) return { status: 'failed', ...actions };
  return source ? { status: 'ready', source, ...actions } : { status: 'loading', ...actions };
}

function isRemote(source: PhotoSource | undefined): boolean {
  return source?.headers !== undefined;
}
