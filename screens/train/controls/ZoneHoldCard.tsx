import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { ChoiceButton } from '../../../components/ChoiceButton';
import { SwitchRow } from '../../../components/SwitchRow';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { SIZE, SPACING } from '../../../context/theme';
import { getAutomaticRestriction } from '../../../domain/control/availability';
import {
  HOLDABLE_ZONES,
  type HoldableZone,
  selectLoadSetting,
} from '../../../domain/control/zoneHold';
import { listHeartRateZones } from '../../../domain/heartRateZones';
import { useLiveSession } from '../../../hooks/useLiveSession';
import type { ConnectedMachine } from '../../../services/devices/types';

const DEFAULT_ZONE = 2;

export function ZoneHoldCard({ machine }: { machine: ConnectedMachine }): ReactElement | null {
  const { t } = useTranslation();
  const { zoneHold } = useAccountServices();
  const zone = useStore(zoneHold.store, (state) => state.zone);
  const setting = selectLoadSetting(machine);
  const restriction = setting && getAutomaticRestriction(machine, setting);
  if (setting === undefined || restriction === 'unsafeIncline') return null;

  const isOn = zone !== undefined && restriction === undefined;
  return (
    <Card>
      <SwitchRow
        label={t('controls.zoneHold.title')}
        description={t(`controls.zoneHold.${restriction ? 'needsCalibration' : setting}`)}
        value={isOn}
        isDisabled={restriction !== undefined}
        onChange={(shouldHold) => zoneHold.setZone(shouldHold ? DEFAULT_ZONE : undefined)}
      />
      {isOn && <ZonePicker selectedZone={zone} />}
    </Card>
  );
}

function ZonePicker({ selectedZone }: { selectedZone: HoldableZone }): ReactElement {
  const { t } = useTranslation();
  const { zoneHold } = useAccountServices();
  const hasHeartRate = useLiveSession((live) => live.metrics.hr !== undefined);
  const maxHr = useLiveSession((live) => live.session.profileMaxHr);
  const bounds = maxHr === undefined ? undefined : listHeartRateZones(maxHr)[selectedZone - 1];
  return (
    <>
      <View role="radiogroup" aria-label={t('controls.zoneHold.zone')} style={styles.zones}>
        {HOLDABLE_ZONES.map((zone) => (
          <View key={zone} style={styles.zone}>
            <ChoiceButton
              label={t('zones.shortName', { zone })}
              isSelected={zone === selectedZone}
              onPress={() => zoneHold.setZone(zone)}
            />
          </View>
        ))}
      </View>
      <AppText variant="label" tone="secondaryText" isCentered>
        {hasHeartRate && bounds
          ? t('controls.zoneHold.range', {
              name: t(`zones.names.${selectedZone}`),
              minBpm: bounds.minBpm,
              maxBpm: bounds.maxBpm,
            })
          : t('controls.zoneHold.noHeartRate')}
      </AppText>
    </>
  );
}

const styles = StyleSheet.create({
  zones: { flexDirection: 'row', gap: SPACING.sm },
  zone: { flex: 1, minHeight: SIZE.liveControl },
});
