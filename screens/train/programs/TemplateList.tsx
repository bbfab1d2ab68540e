import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { RowText } from '../../../components/RowText';
import { Touchable } from '../../../components/Touchable';
import { useAccountServices } from '../../../context/AccountServicesContext';
import { RADIUS, SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import type { MachineKind } from '../../../domain/machine';
import { TEMPLATES } from '../../../domain/programs/templates';
import { useFormatter } from '../../../hooks/useFormatter';
import type { LibraryProgram } from '../../../services/programs/ProgramLibrary';
import { ProgramChart } from './ProgramChart';
import { describeProgram, formatProgramDuration } from './programText';

interface TemplateListProps {
  machineKind: MachineKind;
  onSelect: (program: LibraryProgram) => void;
}

/** The built-in programs, with the lengths of each template side by side. */
export function TemplateList({ machineKind, onSelect }: TemplateListProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const formatter = useFormatter();
  const programs = useAccountServices().programLibrary.listBuiltInPrograms(machineKind);
  const templates = TEMPLATES.filter(({ machineKinds }) => machineKinds.includes(machineKind));

  function renderTile(program: LibraryProgram): ReactElement {
    return (
      <Touchable
        key={program.id}
        aria-label={describeProgram(formatter, program)}
        onPress={() => onSelect(program)}
        style={[styles.tile, { backgroundColor: colors.card, borderColor: colors.border }]}
      >
        <ProgramChart blocks={program.blocks} height={44} />
        <View style={styles.tileFooter}>
          <AppText variant="strong" style={styles.fill}>
            {formatProgramDuration(formatter, program)}
          </AppText>
          <Icon name="chevron-forward" size={20} color={colors.secondaryText} />
        </View>
      </Touchable>
    );
  }

  return (
    <View style={styles.list}>
      {templates.map(({ id }) => (
        <View key={id} style={styles.template}>
          <View style={styles.row}>
            <RowText
              title={t(`programs.templates.${id}.name`)}
              subtitle={t(`programs.templates.${id}.description`)}
            />
          </View>
          <View style={styles.row}>
            {programs.filter(({ templateId }) => templateId === id).map(renderTile)}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  list: { gap: SPACING.xl },
  template: { gap: SPACING.sm },
  row: { flexDirection: 'row', gap: SPACING.sm },
  tile: { flex: 1, gap: SPACING.sm, padding: SPACING.md, borderRadius: RADIUS.row, borderWidth: 1 },
  tileFooter: { flexDirection: 'row', alignItems: 'center' },
});
