import { useStore } from 'zustand';

import { useAccountServices } from '../context/AccountServicesContext';
import type { ConnectionState } from '../services/devices/types';

/** Returns a part of the state of the connected machine and strap. */
export function useConnection<Value>(selectValue: (state: ConnectionState) => Value): Value {
  return useStore(useAccountServices().connectionManager.store, selectValue);
}
