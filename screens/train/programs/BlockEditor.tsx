import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { RADIUS, SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import type { MachineKind } from '../../../domain/machine';
import { restrictSegment } from '../../../domain/programs/machineTargets';
import {
  addSegment,
  DEFAULT_SEGMENT,
  getSingleSegment,
  removeSegment,
  replaceSegment,
  type DraftBlock,
  type DraftSegment,
} from '../../../domain/programs/programDraft';
import { PROGRAM_LIMITS } from '../../../domain/programs/programSchema';
import { useConfirmation } from '../../../hooks/useConfirmation';
import { useFormatter } from '../../../hooks/useFormatter';
import { joinDetails } from '../joinDetails';
import { describeSegmentTargets, getSegmentName } from './programText';
import type { SegmentEdit } from './SegmentSheet';
import { SegmentSummary } from './SegmentSummary';
import { SortableList } from './SortableList';
import { SortableRow } from './SortableRow';

interface BlockEditorProps {
  block: DraftBlock;
  machineKinds: readonly MachineKind[];
  handle: ReactNode;
  /** A block without segments is to be removed. */
  onChange: (block: DraftBlock) => void;
  onEditSegment: (edit: SegmentEdit) => void;
}

/** A single segment as a row, or a set of segments in a frame with its number of rounds. */
export function BlockEditor({
  block,
  machineKinds,
  handle,
  onChange,
  onEditSegment,
}: BlockEditorProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const showConfirmation = useConfirmation();
  const { repeatCount } = block;

  function editSegment(segment: DraftSegment): void {
    onEditSegment({
      segment,
      onSubmit: (replacement) => onChange(replaceSegment(block, segment.key, replacement)),
      onDelete: () => onChange(removeSegment(block, segment.key)),
    });
  }

  function editNewSegment(): void {
    onEditSegment({
      segment: DEFAULT_SEGMENT,
      onSubmit: (segment) => onChange(addSegment(block, segment)),
    });
  }

  async function deleteBlock(): Promise<void> {
    const isConfirmed = await showConfirmation({
      title: t('programs.editor.deleteSetTitle'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) onChange({ ...block, segments: [] });
  }

  function renderSegment(segment: DraftSegment, segmentHandle: ReactNode): ReactElement {
    const visibleSegment = restrictSegment(segment, machineKinds);
    const label = joinDetails(
      [getSegmentName(t, visibleSegment), ...describeSegmentTargets(formatter, visibleSegment)],
      ', ',
    );
    return (
      <SortableRow label={label} handle={segmentHandle} onPress={() => editSegment(segment)}>
        <SegmentSummary segment={visibleSegment} />
      </SortableRow>
    );
  }

  const singleSegment = getSingleSegment(block);
  if (singleSegment) return renderSegment(singleSegment, handle);

  const roundsLabel = t('programs.editor.rounds');
  return (
    <View
      style={[styles.frame, { backgroundColor: colors.background, borderColor: colors.outline }]}
    >
      <View style={styles.row}>
        <View style={styles.rounds}>
          <IconButton
            icon="remove-circle-outline"
            label={t('common.decrease', { label: roundsLabel })}
            isDisabled={repeatCount === 1}
            onPress={() => onChange({ ...block, repeatCount: repeatCount - 1 })}
          />
          <AppText variant="strong" isCentered aria-live="polite" style={styles.roundCount}>
            {t('programs.repeats', { count: repeatCount })}
          </AppText>
          <IconButton
            icon="add-circle-outline"
            label={t('common.increase', { label: roundsLabel })}
            isDisabled={repeatCount === PROGRAM_LIMITS.repeatCount}
            onPress={() => onChange({ ...block, repeatCount: repeatCount + 1 })}
          />
        </View>
        {handle}
      </View>
      <View style={styles.segments}>
        <SortableList
          items={block.segments}
          getKey={({ key }) => key}
          getName={(segment) => getSegmentName(t, restrictSegment(segment, machineKinds))}
          renderItem={renderSegment}
          onReorder={(segments) => onChange({ ...block, segments })}
        />
      </View>
      <View style={styles.row}>
        <Button
          variant="plain"
          icon="add"
          label={t('programs.editor.addToSet')}
          onPress={editNewSegment}
          style={styles.addButton}
        />
        <IconButton
          icon="trash-outline"
          color={colors.danger}
          label={t('programs.editor.deleteSet')}
          onPress={() => void deleteBlock()}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { borderRadius: RADIUS.card, borderWidth: 1 },
  row: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  rounds: { flex: 1, flexDirection: 'row', alignItems: 'center' },
  roundCount: { flexShrink: 1, minWidth: 84, fontVariant: ['tabular-nums'] },
  segments: { paddingHorizontal: SPACING.sm },
  addButton: { flexShrink: 1 },
});
