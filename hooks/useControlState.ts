import { useStore } from 'zustand';

import { useAccountServices } from '../context/AccountServicesContext';
import type { ControlState } from '../services/control/types';

/** Returns a part of the state of `MachineController`. */
export function useControlState<Value>(selectValue: (state: ControlState) => Value): Value {
  return useStore(useAccountServices().machineController.store, selectValue);
}
