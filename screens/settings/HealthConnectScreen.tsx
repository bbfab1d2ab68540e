import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { SwitchRow } from '../../components/SwitchRow';
import { useAccountServices } from '../../context/AccountServicesContext';
import { useServices } from '../../context/ServicesContext';
import { isPermissionMissing, type HealthAccess } from '../../domain/health/access';
import { HEALTH_DATA_TYPES, type HealthDataType } from '../../domain/preferences';
import { useAction } from '../../hooks/useAction';
import { useHealthAccess } from '../../hooks/useHealthAccess';
import { usePreferences } from '../../hooks/usePreferences';
import type { RootScreenProps } from '../../navigation/types';
import { HealthConnectStatus } from './HealthConnectStatus';

export function HealthConnectScreen({
  navigation,
}: RootScreenProps<'HealthConnect'>): ReactElement {
  const { t } = useTranslation();
  const { healthStore } = useServices();
  const access = useHealthAccess();

  return (
    <Screen title={t('health.title')} hasBackButton>
      <HealthConnectStatus />
      {access?.availability === 'available' && (
        <>
          <Card title={t('health.dataTypes')}>
            {HEALTH_DATA_TYPES.map((dataType) => (
              <DataTypeSwitch key={dataType} dataType={dataType} access={access} />
            ))}
          </Card>
          <AppText variant="label" tone="secondaryText">
            {t('health.dataTypesNote')}
          </AppText>
          <ListRow
            title={t('health.open')}
            leading={<Icon name="open-outline" />}
            onPress={() => healthStore.openSettings()}
          />
        </>
      )}
      <ListRow
        title={t('health.privacy')}
        leading={<Icon name="shield-checkmark-outline" />}
        onPress={() => navigation.navigate('Privacy')}
      />
    </Screen>
  );
}

function DataTypeSwitch({
  dataType,
  access,
}: {
  dataType: HealthDataType;
  access: HealthAccess;
}): ReactElement {
  const { t } = useTranslation();
  const { healthSync } = useAccountServices();
  const isEnabled = !usePreferences().disabledHealthDataTypes.includes(dataType);
  const toggle = useAction((value: boolean) => healthSync.setTypeEnabled(dataType, value));
  const isBlocked = isEnabled && isPermissionMissing(access, dataType);
  return (
    <SwitchRow
      label={t(`health.types.${dataType}.name`)}
      description={t(isBlocked ? 'health.notAllowed' : `health.types.${dataType}.description`)}
      value={isEnabled}
      onChange={toggle.mutate}
    />
  );
}
