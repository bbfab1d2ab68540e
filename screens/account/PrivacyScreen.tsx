import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Screen } from '../../components/Screen';

const TOPICS = ['phone', 'server', 'coach', 'healthConnect', 'tracking', 'deletion'] as const;

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  return (
    <Screen title={t('privacy.title')} hasBackButton>
      {TOPICS.map((topic) => (
        <Card key={topic} focusable title={t(`privacy.${topic}.title`)}>
          <AppText>{t(`privacy.${topic}.text`)}</AppText>
        </Card>
      ))}
    </Screen>
  );
}
