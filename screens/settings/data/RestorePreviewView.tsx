import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { SPACING } from '../../../context/theme';
import { RESTORED_ITEMS, type RestoredItem, type RestorePreview } from '../../../domain/backup';
import { useFormatter } from '../../../hooks/useFormatter';
import { getLocalDate } from '../../../utils/dates';

interface RestorePreviewViewProps {
  preview: RestorePreview;
  onConfirm: () => void;
  onClose: () => void;
}

interface Addition {
  item: RestoredItem | 'settings';
  count: number;
}

export function RestorePreviewView({
  preview,
  onConfirm,
  onClose,
}: RestorePreviewViewProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { addedCounts, skippedSessionCount, preferenceChanges } = preview;
  const additions = [
    ...RESTORED_ITEMS.map((item): Addition => ({ item, count: addedCounts[item] ?? 0 })),
    { item: 'settings', count: Object.keys(preferenceChanges).length } satisfies Addition,
  ].filter(({ count }) => count > 0);

  if (additions.length === 0) {
    return (
      <>
        <Banner title={t('data.restore.nothingNew')} />
        <Button label={t('common.done')} onPress={onClose} />
      </>
    );
  }
  return (
    <>
      <AppText>
        {t('data.restore.previewTitle', {
          date: formatter.formatDate(getLocalDate(preview.createdAtMs)),
        })}
      </AppText>
      <Card>
        {additions.map((addition) => (
          <AdditionRow key={addition.item} {...addition} />
        ))}
      </Card>
      {preview.isSpeedLimitKept && (
        <AppText variant="label" tone="secondaryText">
          {t('data.restore.speedLimitKept')}
        </AppText>
      )}
      {skippedSessionCount > 0 && (
        <AppText variant="label" tone="secondaryText">
          {t('data.restore.skippedSessions', {
            count: skippedSessionCount,
            formattedCount: formatter.formatNumber(skippedSessionCount),
          })}
        </AppText>
      )}
      <AppText variant="label" tone="secondaryText">
        {t('data.restore.localWins')}
      </AppText>
      <Button label={t('data.restore.confirm')} onPress={onConfirm} />
    </>
  );
}

function AdditionRow({ item, count }: Addition): ReactElement {
  const { t } = useTranslation();
  const name = t(`data.restore.items.${item}`);
  const formattedCount = useFormatter().formatNumber(count);
  return (
    <View
      accessible
      role="group"
      aria-label={t('data.restore.itemLabel', { item: name, formattedCount })}
      style={styles.row}
    >
      <AppText style={styles.name}>{name}</AppText>
      <AppText variant="strong">{formattedCount}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  name: { flex: 1 },
});
