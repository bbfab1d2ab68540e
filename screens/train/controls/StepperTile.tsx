import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { AppText, MAX_COMPACT_FONT_SCALE } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SIZE, SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import type { Direction } from '../../../domain/control/settings';
import type { Quantity } from '../../../utils/Formatter';

const ICON_BOX_SIZE = 36;
/** A narrower window has no room for a `liveValue` between the buttons. */
const MIN_WIDE_WINDOW_WIDTH = 360;

interface StepperTileProps {
  label: string;
  quantity: Quantity;
  canDecrease: boolean;
  canIncrease: boolean;
  onStep: (direction: Direction) => void;
}

/** The buttons overlap both ends of the label, so that two tiles fit a row on the smallest phone. */
export function StepperTile({
  label,
  quantity,
  canDecrease,
  canIncrease,
  onStep,
}: StepperTileProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { width } = useWindowDimensions();
  const valueVariant = width >= MIN_WIDE_WINDOW_WIDTH ? 'liveValue' : 'statistic';
  const iconStyle = [styles.icon, { backgroundColor: colors.track }];
  return (
    <View style={[styles.tile, { borderColor: colors.outline }]}>
      <View accessible>
        <AppText
          variant="caption"
          tone="secondaryText"
          isCentered
          maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
        >
          {label} {quantity.unit}
        </AppText>
        <AppText variant={valueVariant} isCentered allowFontScaling={false} style={styles.value}>
          {quantity.value}
        </AppText>
      </View>
      <Touchable
        aria-label={t('common.decrease', { label })}
        disabled={!canDecrease}
        onPress={() => onStep(-1)}
        style={[styles.button, styles.decreaseButton]}
      >
        <View style={iconStyle}>
          <Icon name="remove" size={28} />
        </View>
      </Touchable>
      <Touchable
        aria-label={t('common.increase', { label })}
        disabled={!canIncrease}
        onPress={() => onStep(1)}
        style={[styles.button, styles.increaseButton]}
      >
        <View style={iconStyle}>
          <Icon name="add" size={28} />
        </View>
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    flex: 1,
    justifyContent: 'flex-end',
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
    borderWidth: 1,
  },
  value: { lineHeight: ICON_BOX_SIZE, fontWeight: '800' },
  button: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: '40%',
    minWidth: SIZE.liveControl,
    justifyContent: 'flex-end',
    padding: SPACING.xs,
  },
  icon: {
    width: ICON_BOX_SIZE,
    height: ICON_BOX_SIZE,
    borderRadius: RADIUS.row,
    alignItems: 'center',
    justifyContent: 'center',
  },
  decreaseButton: { left: 0, alignItems: 'flex-start' },
  increaseButton: { right: 0, alignItems: 'flex-end' },
});
