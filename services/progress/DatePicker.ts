import type { ComponentType } from 'react';

import type { Preferences } from '../../domain/preferences';

export interface DatePickerProps extends Pick<Preferences, 'language' | 'firstWeekday'> {
  /** YYYY-MM-DD, like `maxDate`. */
  localDate: string;
  maxDate: string;
  isDark: boolean;
  accentColor: string;
  /** Keep both callbacks stable: a new identity resets the selection in Android's open dialog. */
  onChange: (localDate: string) => void;
  onClose: () => void;
}

/** The system's calendar. It is open while it is mounted. */
export type DatePicker = ComponentType<DatePickerProps>;
