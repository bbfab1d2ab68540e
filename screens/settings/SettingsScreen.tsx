import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import type { RootScreenProps } from '../../navigation/types';
import { AccountSection } from './AccountSection';
import { DataSection } from './DataSection';
import { DisplaySection } from './DisplaySection';
import { TrainingSection } from './TrainingSection';

const LINKS = [
  { screen: 'Profile', icon: 'person-outline' },
  { screen: 'HeartRateZones', icon: 'pulse' },
  { screen: 'PairedDevices', icon: 'bluetooth' },
  { screen: 'HealthConnect', icon: 'heart-outline' },
] as const;

export function SettingsScreen({ navigation }: RootScreenProps<'Settings'>): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('settings.title')} hasBackButton>
      <Section title={t('settings.general')}>
        {LINKS.map(({ screen, icon }) => (
          <ListRow
            key={screen}
            title={t(`settings.links.${screen}`)}
            leading={<Icon name={icon} />}
            onPress={() => navigation.navigate(screen)}
          />
        ))}
      </Section>
      <TrainingSection />
      <DisplaySection />
      <DataSection />
      <AccountSection />
    </Screen>
  );
}
