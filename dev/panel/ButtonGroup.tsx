import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Field } from '../../components/Field';
import { SPACING } from '../../context/theme';

interface ButtonGroupProps {
  label: string;
  /** The handler of each button, by its label. */
  buttons: Record<string, () => void>;
}

export function ButtonGroup({ label, buttons }: ButtonGroupProps): ReactElement {
  return (
    <Field label={label}>
      <View style={styles.row}>
        {Object.entries(buttons).map(([buttonLabel, onPress]) => (
          <Button
            key={buttonLabel}
            variant="outline"
            shape="pill"
            label={buttonLabel}
            onPress={onPress}
            style={styles.button}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
