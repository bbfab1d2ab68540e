import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChoiceButton } from '../../../components/ChoiceButton';
import { SPACING } from '../../../context/theme';
import type { SegmentRole } from '../../../domain/programs/types';

const ROLE_ROWS: readonly (readonly SegmentRole[])[] = [
  ['work', 'recovery', 'rest'],
  ['warmUp', 'coolDown'],
];

interface RoleChoicesProps {
  value: SegmentRole;
  onChange: (role: SegmentRole) => void;
}

export function RoleChoices({ value, onChange }: RoleChoicesProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('programs.segment.role')} style={styles.group}>
      {ROLE_ROWS.map((roles, rowIndex) => (
        <View key={rowIndex} style={styles.row}>
          {roles.map((role) => (
            <ChoiceButton
              key={role}
              label={t(`programs.roles.${role}`)}
              isSelected={role === value}
              onPress={() => onChange(role)}
            />
          ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
});
