import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Statistic } from '../../../components/Statistic';
import { SPACING } from '../../../context/theme';
import type { MachineSetting } from '../../../domain/machine';
import { useControlState } from '../../../hooks/useControlState';
import { useFormatter } from '../../../hooks/useFormatter';
import { useLiveSession } from '../../../hooks/useLiveSession';
import type { SettingTarget } from '../../../services/programs/segmentPresentation';
import type { ProgramRun } from '../../../services/programs/types';

interface SegmentTargetsProps extends Pick<ProgramRun, 'automaticSettings' | 'overriddenSettings'> {
  targets: readonly SettingTarget[];
}

/** Tells the user which targets to set or follow, and which ones the app sets. */
export function SegmentTargets({
  targets,
  automaticSettings,
  overriddenSettings,
}: SegmentTargetsProps): ReactElement | null {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const machineKind = useLiveSession((live) => live.session.machineKind);
  const settingValues = useControlState((state) => state.settingValues);
  if (targets.length === 0 || machineKind === undefined) return null;

  function getLabel(setting: MachineSetting): string {
    if (!automaticSettings.includes(setting)) return t(`programs.live.manual.${setting}`);
    const state = overriddenSettings.includes(setting) ? 'overridden' : 'automatic';
    return t(`programs.live.${state}`, { setting: t(`metrics.${setting}`) });
  }

  return (
    <View style={styles.row}>
      {targets.map(({ setting, value: targetValue }) => {
        // A speed limit, a manual change or a refusal makes the applied value differ from the target.
        const appliedValue = automaticSettings.includes(setting)
          ? settingValues[setting]
          : undefined;
        const { value, unit } = formatter.formatMetric(
          setting,
          appliedValue ?? targetValue,
          machineKind,
        );
        return (
          <Statistic
            key={setting}
            label={getLabel(setting)}
            value={value}
            unit={unit}
            variant="liveValue"
            style={styles.target}
          />
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', columnGap: SPACING.sm },
  target: { flex: 1 },
});
