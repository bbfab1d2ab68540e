import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ProgressBar } from '../../../components/ProgressBar';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { SPACING } from '../../../context/theme';
import type { Session } from '../../../domain/session/types';
import { useAction } from '../../../hooks/useAction';
import { useHasLiveSession } from '../../../hooks/useLiveSession';
import { EXPORT_FORMATS, type ExportFormat } from '../../../services/transfer/SessionExporter';

export function ExportButtons({ session }: { session: Session }): ReactElement {
  const { t } = useTranslation();
  const { sessionExporter } = useAccountServices();
  const hasLiveSession = useHasLiveSession();
  const [fraction, setFraction] = useState(1);
  const sharing = useAction((format: ExportFormat) =>
    sessionExporter.shareSession(session, format, setFraction),
  );

  return (
    <Card title={t('data.export.title')}>
      <AppText variant="label" tone="secondaryText">
        {t(hasLiveSession ? 'data.endWorkoutFirst' : 'data.export.hint')}
      </AppText>
      <View style={styles.row}>
        {EXPORT_FORMATS.map((format) => (
          <Button
            key={format}
            variant="outline"
            shape="pill"
            label={format.toUpperCase()}
            accessibilityLabel={t('data.export.action', { formatName: format.toUpperCase() })}
            isDisabled={hasLiveSession || sharing.isPending}
            onPress={() => sharing.mutate(format)}
            style={styles.button}
          />
        ))}
      </View>
      {sharing.isPending && fraction < 1 && (
        <ProgressBar label={t('data.export.progress')} fraction={fraction} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
