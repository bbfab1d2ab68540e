import { useCallback, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Field } from '../../../components/Field';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { useServices } from '../../../context/ServicesContext';
import { RADIUS, SIZE, SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import { useFormatter } from '../../../hooks/useFormatter';
import { usePreferences } from '../../../hooks/usePreferences';
import type { DatePickerProps } from '../../../services/progress/DatePicker';

interface DateFieldProps extends Pick<DatePickerProps, 'localDate' | 'maxDate' | 'onChange'> {
  hint?: string;
}

export function DateField({ hint, ...pickerProps }: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isDark } = useTheme();
  const { DatePicker } = useServices();
  const { language, firstWeekday } = usePreferences();
  const date = useFormatter().formatDate(pickerProps.localDate);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const closePicker = useCallback(() => setIsPickerOpen(false), []);

  function togglePicker(): void {
    Keyboard.dismiss();
    setIsPickerOpen(!isPickerOpen);
  }

  return (
    <Field label={t('weight.date')} hint={hint}>
      <Touchable
        aria-label={t('weight.dateLabel', { date })}
        aria-expanded={isPickerOpen}
        onPress={togglePicker}
        style={[styles.input, { backgroundColor: colors.card, borderColor: colors.outline }]}
      >
        <AppText>{date}</AppText>
        <Icon name="calendar-outline" size={20} />
      </Touchable>
      {isPickerOpen && (
        <DatePicker
          {...pickerProps}
          language={language}
          firstWeekday={firstWeekday}
          isDark={isDark}
          accentColor={colors.primary}
          onClose={closePicker}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: SIZE.input,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.input,
    borderWidth: 1,
  },
});
