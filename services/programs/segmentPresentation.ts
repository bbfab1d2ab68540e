import type { TFunction } from 'i18next';

import { MACHINE_SETTINGS } from '../../domain/control/settings';
import type { MachineSetting } from '../../domain/machine';
import { getSegmentEffort } from '../../domain/programs/targets';
import type { Segment } from '../../domain/programs/types';
import type { ResolvedSegment } from './types';

export interface SettingTarget {
  setting: MachineSetting;
  value: number;
}

/** A work segment is named after its effort, and any other after its role. */
export function getSegmentTitle(t: TFunction, segment: Segment): string {
  return segment.role === 'work'
    ? t(`programs.efforts.${getSegmentEffort(segment)}`)
    : t(`programs.roles.${segment.role}`);
}

/** Lists the targets to show and speak. Those of a rest only unload the machine. */
export function listVisibleTargets({ segment, targets }: ResolvedSegment): SettingTarget[] {
  if (segment.role === 'rest') return [];
  return MACHINE_SETTINGS.flatMap((setting) => {
    const value = targets[setting];
    return value === undefined ? [] : { setting, value };
  });
}
