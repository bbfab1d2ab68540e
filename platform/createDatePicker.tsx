import type NativeDateTimePicker from '@react-native-community/datetimepicker';
import moment from 'moment';
import { useCallback, type ReactElement } from 'react';
import type { PlatformOSType } from 'react-native';

import { WEEKDAY_INDEXES } from '../domain/progress/periods';
import type { DatePicker, DatePickerProps } from '../services/progress/DatePicker';
import { getLocalDate } from '../utils/dates';

/** Android shows a dialog that closes with the choice. iOS shows a calendar inside the form. */
export function createDatePicker(
  DateTimePicker: typeof NativeDateTimePicker,
  platform: PlatformOSType,
): DatePicker {
  return function NativeDatePicker({
    localDate,
    maxDate,
    language,
    firstWeekday,
    isDark,
    accentColor,
    onChange,
    onClose,
  }: DatePickerProps): ReactElement {
    const selectDate = useCallback(
      (_event: unknown, date: Date) => {
        if (platform === 'android') onClose();
        onChange(getLocalDate(date.getTime()));
      },
      [onChange, onClose],
    );
    const commonProps = {
      value: moment(localDate).hour(12).toDate(),
      maximumDate: moment(maxDate).endOf('day').toDate(),
      onValueChange: selectDate,
    };

    return platform === 'android' ? (
      <DateTimePicker
        {...commonProps}
        mode="date"
        firstDayOfWeek={WEEKDAY_INDEXES[firstWeekday]}
        onDismiss={onClose}
      />
    ) : (
      <DateTimePicker
        {...commonProps}
        mode="date"
        display="inline"
        locale={language}
        themeVariant={isDark ? 'dark' : 'light'}
        accentColor={accentColor}
      />
    );
  };
}
