import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { DeviceIcon } from '../../../components/DeviceIcon';
import { Touchable } from '../../../components/Touchable';
import { CONTENT_COLUMN, RADIUS, SIZE, SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import { MACHINE_KINDS, type MachineKind } from '../../../domain/machine';

interface MachineKindFilterProps {
  value: MachineKind;
  onChange: (machineKind: MachineKind) => void;
}

/** Icons fit all six kinds in one row, so that the selected one is never scrolled out of view. */
export function MachineKindFilter({ value, onChange }: MachineKindFilterProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View
        role="radiogroup"
        aria-label={t('programs.filter')}
        style={[styles.row, { backgroundColor: colors.card }]}
      >
        {MACHINE_KINDS.map((kind) => (
          <Touchable
            key={kind}
            role="radio"
            aria-label={t(`deviceKinds.${kind}`)}
            aria-checked={kind === value}
            onPress={() => onChange(kind)}
            style={[styles.choice, kind === value && { backgroundColor: colors.primary }]}
          >
            <DeviceIcon
              kind={kind}
              size={30}
              color={kind === value ? colors.onPrimary : colors.text}
            />
          </Touchable>
        ))}
      </View>
      <AppText variant="strong" isCentered aria-hidden>
        {t(`deviceKinds.${value}`)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { ...CONTENT_COLUMN, gap: SPACING.sm, paddingVertical: SPACING.sm },
  row: { flexDirection: 'row', borderRadius: RADIUS.choice },
  choice: {
    flex: 1,
    height: SIZE.touchTarget,
    borderRadius: RADIUS.choice,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
