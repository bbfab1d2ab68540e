import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { Formatter } from '../utils/Formatter';
import { usePreferences } from './usePreferences';
import { useProfile } from './useProfile';

export function useFormatter(): Formatter {
  const { t } = useTranslation();
  const { language, dateFormat, timeFormat } = usePreferences();
  const { units } = useProfile();
  return useMemo(
    () => new Formatter({ t, language, dateFormat, timeFormat, units }),
    [t, language, dateFormat, timeFormat, units],
  );
}
