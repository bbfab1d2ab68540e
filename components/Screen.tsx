import { TabBarLayoutContext } from '@react-navigation/bottom-tabs';
import { use, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, SPACING } from '../context/theme';
import { useTheme } from '../context/ThemeContext';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** The space below a focused input, for its error text and a button. */
const KEYBOARD_CLEARANCE = 130;

interface ScreenProps extends Partial<ScreenHeaderProps> {
  /** False when `children` scroll themselves. They then get the full width and height. */
  isScrollable?: boolean;
  /** Stays visible below the content. */
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of every screen: safe areas, header, and content that stays clear of the keyboard. */
export function Screen({
  title,
  isScrollable = true,
  footer,
  children,
  ...headerProps
}: ScreenProps): ReactElement {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  // The tab bar includes the bottom inset.
  const tabBarHeight = use(TabBarLayoutContext)?.height;
  const paddingBottom = tabBarHeight === undefined ? insets.bottom : 0;

  return (
    <View
      style={[
        styles.fill,
        { backgroundColor: colors.background, paddingTop: insets.top, paddingBottom },
      ]}
    >
      {title !== undefined && <ScreenHeader title={title} {...headerProps} />}
      {isScrollable ? (
        <KeyboardAwareScrollView
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          style={styles.fill}
          contentContainerStyle={styles.content}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: tabBarHeight ?? insets.bottom }}
          style={{ backgroundColor: colors.background }}
        >
          <View style={styles.footer}>{footer}</View>
        </KeyboardStickyView>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  content: {
    ...CONTENT_COLUMN,
    flexGrow: 1,
    gap: SPACING.lg,
    paddingTop: SPACING.sm,
    paddingBottom: SPACING.xxl,
  },
  footer: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingVertical: SPACING.sm },
});
