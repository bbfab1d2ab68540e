export const FULL_ENERGY = 100;
export const XP_PER_SECOND = 2;
const XP_PER_RIVAL = FULL_ENERGY * XP_PER_SECOND;

/** In order of level. After the last one, the first returns for another round. */
export const RIVAL_IDS = [
  'sloth',
  'frog',
  'bulldog',
  'panda',
  'ram',
  'fox',
  'hare',
  'cheetah',
  'robot',
] as const;
export type RivalId = (typeof RIVAL_IDS)[number];

export type RivalMood = 'fresh' | 'strained' | 'exhausted' | 'beaten';

export interface Rival {
  id: RivalId;
  level: number;
  energy: number;
}

export function getRivalId(level: number): RivalId {
  return RIVAL_IDS[(level - 1) % RIVAL_IDS.length] ?? RIVAL_IDS[0];
}

/** A second on target always drains 1 energy and earns the same XP, so `xp` determines the rival. */
export function getCurrentRival(xp: number): Rival {
  const level = countRivalsBeaten(xp) + 1;
  return {
    id: getRivalId(level),
    level,
    energy: FULL_ENERGY - (xp % XP_PER_RIVAL) / XP_PER_SECOND,
  };
}

export function countRivalsBeaten(xp: number): number {
  return Math.floor(xp / XP_PER_RIVAL);
}

export function getRivalMood(energy: number): RivalMood {
  if (energy > (FULL_ENERGY * 2) / 3) return 'fresh';
  return energy > FULL_ENERGY / 3 ? 'strained' : 'exhausted';
}
