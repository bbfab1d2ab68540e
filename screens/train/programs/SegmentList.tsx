import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { SPACING } from '../../../context/theme';
import type { ProgramBlock, Segment } from '../../../domain/programs/types';
import { SegmentSummary } from './SegmentSummary';

/** The read-only outline of a program. */
export function SegmentList({ blocks }: { blocks: readonly ProgramBlock[] }): ReactElement[] {
  const { t } = useTranslation();
  return blocks.map(({ repeatCount, segments }, index) =>
    repeatCount === 1 ? (
      <View key={index} style={styles.singleBlock}>
        {segments.map(renderSegment)}
      </View>
    ) : (
      <Card key={index} style={styles.repeatedBlock}>
        <View style={styles.header}>
          <Icon name="repeat" size={20} />
          <AppText variant="strong">{t('programs.repeats', { count: repeatCount })}</AppText>
        </View>
        {segments.map(renderSegment)}
      </Card>
    ),
  );
}

function renderSegment(segment: Segment, index: number): ReactElement {
  return (
    <View key={index} accessible>
      <SegmentSummary segment={segment} />
    </View>
  );
}

const styles = StyleSheet.create({
  singleBlock: { gap: SPACING.md, paddingHorizontal: SPACING.md },
  repeatedBlock: { padding: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
