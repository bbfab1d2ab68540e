import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type AccessibilityProps } from 'react-native';

import { AppText } from '../../../components/AppText';
import { DeviceIcon } from '../../../components/DeviceIcon';
import { ListRow } from '../../../components/ListRow';
import type { Session } from '../../../domain/session/types';
import { useFormatter } from '../../../hooks/useFormatter';
import { formatDuration } from '../../../utils/Formatter';
import { joinDetails } from '../joinDetails';
import { describeMainTotal, formatSessionStart } from '../metricDisplay';

/** At a font scale of 1. In a narrower window, the totals are below the date. */
const MIN_TWO_COLUMN_WIDTH = 340;

interface SessionRowProps extends AccessibilityProps {
  session: Session;
  onPress: () => void;
}

export function SessionRow({
  session,
  onPress,
  ...accessibilityProps
}: SessionRowProps): ReactElement {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { width, fontScale } = useWindowDimensions();
  const hasTwoColumns = width >= MIN_TWO_COLUMN_WIDTH * fontScale;

  const title = t(`deviceKinds.${session.machineKind}`);
  const start = formatSessionStart(formatter, session);
  const duration = formatDuration(session.durationS);
  const total = describeMainTotal(formatter, session);

  return (
    <ListRow
      {...accessibilityProps}
      aria-label={joinDetails([title, start, duration, total.text], ', ')}
      title={title}
      subtitle={hasTwoColumns ? start : `${start}\n${joinDetails([duration, total.text])}`}
      leading={<DeviceIcon kind={session.machineKind} />}
      trailing={
        hasTwoColumns && (
          <View style={styles.totals}>
            <AppText variant="strong">{duration}</AppText>
            <AppText variant="label" tone="secondaryText">
              {total.text}
            </AppText>
          </View>
        )
      }
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({
  totals: { alignItems: 'flex-end', gap: 2 },
});
