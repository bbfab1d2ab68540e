import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SIZE, SPACING } from '../context/theme';
import { AppText } from './AppText';
import { IconButton, type IconButtonProps } from './IconButton';

export interface ScreenHeaderProps {
  title: string;
  titleVariant?: 'title' | 'wordmark';
  hasBackButton?: boolean;
  /** For a screen without a back button. */
  leadingAction?: IconButtonProps;
  headerAction?: IconButtonProps;
}

export function ScreenHeader({
  title,
  titleVariant = 'title',
  hasBackButton = false,
  leadingAction,
  headerAction,
}: ScreenHeaderProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {leadingAction && <IconButton {...leadingAction} />}
        {hasBackButton && (
          <IconButton
            icon="arrow-back"
            label={t('common.back')}
            onPress={() => navigation.goBack()}
          />
        )}
      </View>
      <AppText
        variant={titleVariant}
        role="heading"
        isCentered
        allowFontScaling={false}
        adjustsFontSizeToFit
        // With a second line, a long word would break in the middle instead of shrinking.
        numberOfLines={title.includes(' ') ? 2 : 1}
        style={styles.title}
      >
        {title}
      </AppText>
      <View style={styles.side}>{headerAction && <IconButton {...headerAction} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.xs,
    paddingTop: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  side: { width: SIZE.touchTarget, height: SIZE.touchTarget },
  title: { flex: 1 },
});
