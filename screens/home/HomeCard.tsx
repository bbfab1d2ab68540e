import { useMemo, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '../../components/Card';
import {
  DARK_THEME,
  LIGHT_THEME,
  SPACING,
  type SurfaceColors,
  type Theme,
} from '../../context/theme';
import { ThemeContext, useTheme } from '../../context/ThemeContext';

function createSurfaceTheme({ background, text }: SurfaceColors): Theme {
  if (text === DARK_THEME.colors.text) {
    return { ...DARK_THEME, colors: { ...DARK_THEME.colors, card: background } };
  }
  // On a grey card, grey text has too little contrast and the opaque track colour is lost.
  const { colors } = LIGHT_THEME;
  return {
    ...LIGHT_THEME,
    colors: { ...colors, card: background, secondaryText: text, track: colors.border },
  };
}

/** One of Home's three cards. The components inside it get a theme that suits its colour. */
export function HomeCard({
  index,
  children,
}: {
  index: 0 | 1 | 2;
  children: ReactNode;
}): ReactElement {
  const surface = useTheme().colors.homeCards[index];
  const theme = useMemo(() => createSurfaceTheme(surface), [surface]);
  return (
    <ThemeContext value={theme}>
      <Card style={styles.card}>{children}</Card>
    </ThemeContext>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: 'space-around', paddingHorizontal: SPACING.xl },
});
