import { memo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../../components/Button';
import { Section } from '../../../components/Section';
import { SPACING } from '../../../context/theme';
import type { MachineKind } from '../../../domain/machine';
import { restrictSegment } from '../../../domain/programs/machineTargets';
import {
  addBlock,
  DEFAULT_REPEATED_BLOCK,
  DEFAULT_SEGMENT,
  getSingleSegment,
  updateBlock,
  type DraftBlock,
} from '../../../domain/programs/programDraft';
import { createBlock } from '../../../domain/programs/templates';
import { BlockEditor } from './BlockEditor';
import { getSegmentName } from './programText';
import { SegmentSheet, type SegmentEdit } from './SegmentSheet';
import { SortableList } from './SortableList';

interface BlockListEditorProps {
  blocks: readonly DraftBlock[];
  machineKinds: readonly MachineKind[];
  onChange: (blocks: DraftBlock[]) => void;
}

/** It is memoised, so that typing a name does not render every row. */
export const BlockListEditor = memo(function BlockListEditor({
  blocks,
  machineKinds,
  onChange,
}: BlockListEditorProps): ReactElement {
  const { t } = useTranslation();
  const [segmentEdit, setSegmentEdit] = useState<SegmentEdit>();

  function getBlockName(block: DraftBlock): string {
    const segment = getSingleSegment(block);
    return segment
      ? getSegmentName(t, restrictSegment(segment, machineKinds))
      : t('programs.repeats', { count: block.repeatCount });
  }

  function editNewSegment(): void {
    setSegmentEdit({
      segment: DEFAULT_SEGMENT,
      onSubmit: (segment) => onChange(addBlock(blocks, createBlock(1, [segment]))),
    });
  }

  return (
    <Section title={t('programs.editor.segments')}>
      <SortableList
        items={blocks}
        getKey={({ key }) => key}
        getName={getBlockName}
        onReorder={onChange}
        renderItem={(block, handle) => (
          <BlockEditor
            block={block}
            machineKinds={machineKinds}
            handle={handle}
            onChange={(updatedBlock) => onChange(updateBlock(blocks, updatedBlock))}
            onEditSegment={setSegmentEdit}
          />
        )}
      />
      <View style={styles.actions}>
        <Button
          variant="outline"
          icon="add"
          label={t('programs.editor.addSegment')}
          onPress={editNewSegment}
          style={styles.action}
        />
        <Button
          variant="outline"
          icon="repeat"
          label={t('programs.editor.addSet')}
          onPress={() => onChange(addBlock(blocks, DEFAULT_REPEATED_BLOCK))}
          style={styles.action}
        />
      </View>
      {segmentEdit && (
        <SegmentSheet
          {...segmentEdit}
          machineKinds={machineKinds}
          onClose={() => setSegmentEdit(undefined)}
        />
      )}
    </Section>
  );
});

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  action: { flexGrow: 1 },
});
