import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { CONTENT_COLUMN, SPACING } from '../../context/theme';

/** Replaces an empty thread, and says what a message sends to the server. */
export function CoachIntroduction({
  onEditDietaryProfile,
}: {
  onEditDietaryProfile: () => void;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <ScrollView tabIndex={0} contentContainerStyle={styles.content}>
      <Icon name="chatbubbles" size={48} />
      <AppText variant="sectionTitle" role="heading" isCentered style={styles.title}>
        {t('coach.introductionTitle')}
      </AppText>
      <AppText variant="label" tone="secondaryText" isCentered>
        {t('coach.dataNotice')}
      </AppText>
      <AppText variant="label" tone="secondaryText" isCentered>
        {t('coach.guidanceNotice')}
      </AppText>
      <Button
        variant="outline"
        shape="pill"
        style={styles.button}
        icon="nutrition-outline"
        label={t('coach.editDietaryProfile')}
        onPress={onEditDietaryProfile}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    ...CONTENT_COLUMN,
    maxWidth: 320,
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.sm,
  },
  title: { paddingHorizontal: SPACING.xl },
  button: { marginTop: SPACING.sm },
});
