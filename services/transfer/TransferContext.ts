import type { Preferences } from '../../domain/preferences';
import type { ReadableStore } from '../../utils/store';
import type { AccountContext } from '../AccountContext';
import type { AppDependencies } from '../AppDependencies';

export interface TransferContext
  extends
    Pick<
      AccountContext,
      | 'clock'
      | 'createId'
      | 'database'
      | 'getProfile'
      | 'preferences'
      | 'updatePreferences'
      | 'sessionChanges'
    >,
    Pick<AppDependencies, 'fileExchange' | 'openDatabase'> {
  getPreferenceOverrides: () => Partial<Preferences>;
  recorder: { store: Pick<ReadableStore<{ live?: object }>, 'getState'> };
}

/** A transfer can occupy the database for seconds, which would delay a session's samples. */
export function assertNoLiveSession({ recorder }: Pick<TransferContext, 'recorder'>): void {
  if (recorder.store.getState().live)
    throw new Error('file transfers are unavailable during a session');
}
