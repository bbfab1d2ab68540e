import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormTextField';
import { RowText } from '../../components/RowText';
import { Screen } from '../../components/Screen';
import { ZoneBadge } from '../../components/ZoneBadge';
import { SPACING } from '../../context/theme';
import { listHeartRateZones } from '../../domain/heartRateZones';
import { useProfile } from '../../hooks/useProfile';
import { useProfileEditor } from './useProfileEditor';

export function HeartRateZonesScreen(): ReactElement {
  const { t } = useTranslation();
  const { maxHr } = useProfile();
  const { control, saveButtonProps } = useProfileEditor();
  return (
    <Screen
      title={t('settings.links.HeartRateZones')}
      hasBackButton
      footer={<Button {...saveButtonProps} />}
    >
      <Card style={styles.zones}>
        {listHeartRateZones(maxHr).map(({ zone, minPct, maxPct, minBpm, maxBpm }) => (
          <View key={zone} accessible style={styles.row}>
            <ZoneBadge zone={zone} />
            <RowText
              title={t(`zones.names.${zone}`)}
              subtitle={t('zones.percentRange', { minPct, maxPct })}
              value={t('zones.bpmRange', { minBpm, maxBpm })}
            />
          </View>
        ))}
      </Card>
      <FormTextField
        control={control}
        name="maxHr"
        label={t('profile.maxHr')}
        hint={t('zones.maxHrHint')}
        inputMode="numeric"
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  zones: { gap: SPACING.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
