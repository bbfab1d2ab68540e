import type { TFunction } from 'i18next';

import type { FileFailure } from '../../../services/transfer/FileFailure';
import type { Formatter } from '../../../utils/Formatter';

const MAX_QUOTED_LENGTH = 40;

export function describeFileFailure(
  { reason, value }: FileFailure,
  t: TFunction,
  formatter: Formatter,
): string {
  return t(`data.failures.${reason}`, {
    value:
      typeof value === 'string' ? value.slice(0, MAX_QUOTED_LENGTH) : formatter.formatNumber(value),
  });
}
