import type { TextStyle } from 'react-native';
import { moderateScale } from 'react-native-size-matters';

export interface SurfaceColors {
  background: string;
  text: string;
}

export interface ThemeColors {
  background: string;
  text: string;
  secondaryText: string;
  card: string;
  border: string;
  /** The edge of an input or a choice, with a contrast of 3:1. */
  outline: string;
  /** The unfilled part of a bar, and chart grid lines. */
  track: string;
  primary: string;
  onPrimary: string;
  danger: string;
  onDanger: string;
  success: string;
  warning: string;
  scrim: string;
  /** Z1 to Z5. Each has a contrast of 4.5:1 with `background`. */
  zones: readonly [string, string, string, string, string];
  homeCards: readonly [SurfaceColors, SurfaceColors, SurfaceColors];
}

export interface Theme {
  isDark: boolean;
  colors: ThemeColors;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: {
    background: '#FFFFFF',
    text: '#000000',
    secondaryText: '#5C5C5C',
    card: '#F7F7F7',
    border: 'rgba(0,0,0,0.2)',
    outline: '#8A8A8A',
    track: '#DEDEDE',
    primary: '#000000',
    onPrimary: '#FFFFFF',
    danger: '#C62828',
    onDanger: '#FFFFFF',
    success: '#1B7A3D',
    warning: '#985F00',
    scrim: 'rgba(0,0,0,0.5)',
    zones: ['#5F6B7A', '#1565C0', '#1B7A3D', '#B25000', '#C62828'],
    homeCards: [
      { background: '#000000', text: '#FFFFFF' },
      { background: '#808080', text: '#000000' },
      { background: '#D3D3D3', text: '#000000' },
    ],
  },
};

const DARK_CARD: SurfaceColors = { background: '#1E1E1E', text: '#FFFFFF' };

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    background: '#121212',
    text: '#FFFFFF',
    secondaryText: '#ABABAB',
    card: DARK_CARD.background,
    border: 'rgba(125,125,125,0.1)',
    outline: '#6E6E6E',
    track: '#383838',
    primary: '#FFFFFF',
    onPrimary: '#000000',
    danger: '#FF7066',
    onDanger: '#000000',
    success: '#5BD180',
    warning: '#F2B441',
    scrim: 'rgba(0,0,0,0.7)',
    zones: ['#A3AFBD', '#64B0FF', '#5BD180', '#FFA34D', '#FF7066'],
    homeCards: [DARK_CARD, DARK_CARD, DARK_CARD],
  },
};

const SCALE_FACTOR = 0.3;
const MAX_SCALE = 1.1;

/** Scales `size` with the screen width. The cap keeps phone proportions on a tablet. */
export function scaleSize(size: number): number {
  return Math.round(Math.min(moderateScale(size, SCALE_FACTOR), size * MAX_SCALE));
}

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 28 } as const;
export const RADIUS = { card: 15, row: 10, input: 10, choice: 8, pill: 20, bar: 4 } as const;
export const SIZE = {
  touchTarget: 48,
  liveControl: 56,
  input: 50,
  progressBar: 8,
  tabBar: 60,
  icon: 24,
} as const;
export const OPACITY = { pressed: 0.6, disabled: 0.35 } as const;

/** The centred column that holds a screen's content. */
export const CONTENT_COLUMN = { width: '90%', maxWidth: 600, alignSelf: 'center' } as const;

export const TYPOGRAPHY = {
  wordmark: { fontSize: 36, fontWeight: '900', letterSpacing: -1 },
  title: { fontSize: Math.max(30, scaleSize(30)), fontWeight: '900', letterSpacing: -0.5 },
  sectionTitle: { fontSize: Math.max(20, scaleSize(20)), fontWeight: '900' },
  cardTitle: { fontSize: 20, fontWeight: '800' },
  strong: { fontSize: scaleSize(16), fontWeight: '700' },
  body: { fontSize: 16, lineHeight: 23 },
  label: { fontSize: 14, lineHeight: 19, fontWeight: '500' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '500' },
  statistic: { fontSize: 24, fontWeight: '700', fontVariant: ['tabular-nums'] },
  timer: { fontSize: 36, fontWeight: '700', fontVariant: ['tabular-nums'] },
  liveValue: { fontSize: scaleSize(34), fontWeight: '800', fontVariant: ['tabular-nums'] },
  liveMainValue: { fontSize: scaleSize(60), fontWeight: '900', fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TYPOGRAPHY;
