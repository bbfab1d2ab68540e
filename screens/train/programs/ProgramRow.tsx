import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { RowText } from '../../../components/RowText';
import type { Program } from '../../../domain/programs/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { ProgramChart } from './ProgramChart';
import { describeProgram, formatProgramDuration } from './programText';
import { SortableRow } from './SortableRow';

interface ProgramRowProps {
  program: Program;
  /** The default is the name and the duration. */
  label?: string;
  handle?: ReactNode;
  onPress: () => void;
}

export function ProgramRow({ program, label, handle, onPress }: ProgramRowProps): ReactElement {
  const formatter = useFormatter();
  return (
    <SortableRow
      label={label ?? describeProgram(formatter, program)}
      handle={handle}
      onPress={onPress}
    >
      <RowText title={program.name} subtitle={formatProgramDuration(formatter, program)} />
      <View style={styles.chart}>
        <ProgramChart blocks={program.blocks} height={36} />
      </View>
    </SortableRow>
  );
}

const styles = StyleSheet.create({
  chart: { width: '34%' },
});
