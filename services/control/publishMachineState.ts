import { MACHINE_SETTINGS, type SettingValues } from '../../domain/control/settings';
import { reuseIfEqual } from '../../utils/store';
import type { TargetQueue } from './TargetQueue';
import type { ControlContext } from './types';

/** Runs for every packet, so it notifies the store's listeners only of a changed value. */
export function publishMachineState({ store, monitor }: ControlContext, queue: TargetQueue): void {
  const state = store.getState();
  const settingValues: SettingValues = {};
  const confirmedTargets: SettingValues = {};
  for (const setting of MACHINE_SETTINGS) {
    settingValues[setting] = queue.getRequestedValue(setting);
    confirmedTargets[setting] = monitor.settings[setting].confirmedValue;
  }
  const nextState = {
    ...state,
    isBeltMoving: monitor.beltPhase !== 'stationary',
    settingValues: reuseIfEqual(state.settingValues, settingValues),
    confirmedTargets: reuseIfEqual(state.confirmedTargets, confirmedTargets),
  };
  store.setState(reuseIfEqual(state, nextState));
}
