import { createContext } from 'react';

import type { Account } from '../session/account';
import { useRequiredContext } from './use-required-context';

export const AccountContext = createContext<Account | null>(null);

/** Available to the routes in `app/(signed-in)`. */
export function useAccount(): Account {
  return useRequiredContext(AccountContext, 'AccountContext');
}
