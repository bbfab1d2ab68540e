import { useTheme } from '../../context/ThemeContext';
import type { RecoveryBand } from '../../domain/recovery/recoveryScore';

export function useBandColor(band: RecoveryBand): string {
  const { colors } = useTheme();
  return { low: colors.danger, moderate: colors.warning, high: colors.success }[band];
}
