import type { User } from '@gaugewalk/domain';
import { createAction, type Reducer } from '@reduxjs/toolkit';

import { INITIAL_SYNC_STATUS, type SyncStatus } from './sync-status';
import { applyRowChanges, EMPTY_TABLES, type RowChange, type Tables } from './tables';

/** Only the `Tables` are persisted. */
export interface RootState extends Tables {
  user: User;
  quarantinedCount: number;
  syncStatus: SyncStatus;
}

export const rowsChanged = createAction<RowChange[]>('tables/rowsChanged');
export const userChanged = createAction<User>('user/changed');
export const syncStatusChanged = createAction<Partial<SyncStatus>>('syncStatus/changed');

/** Written without Immer, which would visit every row of a changed table to freeze it. */
export function createRootReducer(user: User, quarantinedCount: number): Reducer<RootState> {
  const initialState = { ...EMPTY_TABLES, user, quarantinedCount, syncStatus: INITIAL_SYNC_STATUS };
  return (state = initialState, action) => {
    if (rowsChanged.match(action)) return applyRowChanges(state, action.payload);
    if (userChanged.match(action)) return { ...state, user: action.payload };
    if (syncStatusChanged.match(action)) {
      return { ...state, syncStatus: { ...state.syncStatus, ...action.payload } };
    }
    return state;
  };
}
