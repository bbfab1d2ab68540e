import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Banner } from '../../../components/Banner';
import { Icon } from '../../../components/Icon';
import { RowText } from '../../../components/RowText';
import { SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useFormatter } from '../../../hooks/useFormatter';
import type { ImportResult } from '../../../services/transfer/ActivityImporter';
import { describeFileFailure } from './describeFileFailure';

/** The number of imported workouts, then the reason for each that was left out. */
export function ImportResults({ results }: { results: readonly ImportResult[] }): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const omissions = results.filter((result) => result.status !== 'imported');
  const count = results.length - omissions.length;

  return (
    <>
      {count > 0 ? (
        <Banner
          icon="checkmark-circle"
          title={t('data.import.importedCount', {
            count,
            formattedCount: formatter.formatNumber(count),
          })}
          message={t('data.import.importedHint')}
        />
      ) : (
        <Banner title={t('data.import.nothingImported')} />
      )}
      {omissions.map((result, index) => (
        <OmissionRow key={index} result={result} />
      ))}
    </>
  );
}

function OmissionRow({
  result,
}: {
  result: Exclude<ImportResult, { status: 'imported' }>;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();

  function describeOmission(): string {
    if (result.status === 'failed') return describeFileFailure(result.failure, t, formatter);
    if (result.status === 'skipped') return t('data.import.skipped');
    const { localDate, startedAtMs, utcOffsetMin } = result.storedSession;
    return t('data.import.overlapping', {
      date: formatter.formatDate(localDate),
      time: formatter.formatTime(startedAtMs, utcOffsetMin),
    });
  }

  return (
    <View accessible style={styles.row}>
      {result.status === 'failed' ? (
        <Icon name="alert-circle" color={colors.danger} />
      ) : (
        <Icon name="remove-circle-outline" color={colors.secondaryText} />
      )}
      <RowText title={result.fileName} subtitle={describeOmission()} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    gap: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});
