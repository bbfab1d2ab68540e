import type { RivalId } from '../../../../domain/quest/rivals';
import { BULLDOG } from './rivals/bulldog';
import { CHEETAH } from './rivals/cheetah';
import { FOX } from './rivals/fox';
import { FROG } from './rivals/frog';
import { HARE } from './rivals/hare';
import { PANDA } from './rivals/panda';
import { RAM } from './rivals/ram';
import { ROBOT } from './rivals/robot';
import { SLOTH } from './rivals/sloth';
import type { Portrait } from './shapes';

export const PORTRAITS: Record<RivalId, Portrait> = {
  sloth: SLOTH,
  frog: FROG,
  bulldog: BULLDOG,
  panda: PANDA,
  ram: RAM,
  fox: FOX,
  hare: HARE,
  cheetah: CHEETAH,
  robot: ROBOT,
};
