import { useNavigation } from '@react-navigation/native';
import { memo, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import ReanimatedSwipeable, {
  type SwipeableMethods,
} from 'react-native-gesture-handler/ReanimatedSwipeable';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { RADIUS, SPACING } from '../../../context/theme';
import { useTheme } from '../../../context/ThemeContext';
import type { Session } from '../../../domain/session/types';
import { SessionRow } from './SessionRow';
import { useDeleteSession } from './useDeleteSession';

/** A swipe to the left uncovers Delete. Screen readers offer it as an action of the row. */
export const DeletableSessionRow = memo(function DeletableSessionRow({
  session,
}: {
  session: Session;
}): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const swipeableRef = useRef<SwipeableMethods>(null);
  const [isSwiped, setIsSwiped] = useState(false);
  const deleteSession = useDeleteSession(session.id);

  function openSummary(): void {
    // The release of a swipe can arrive as a press.
    if (!isSwiped) navigation.navigate('SessionSummary', { sessionId: session.id });
  }

  function requestDeletion(): void {
    swipeableRef.current?.close();
    deleteSession();
  }

  function renderDeleteButton(): ReactElement {
    return (
      <Touchable
        aria-label={t('history.delete.label')}
        onPress={requestDeletion}
        style={[styles.deleteButton, { backgroundColor: colors.danger }]}
      >
        <Icon name="trash-outline" size={20} color={colors.onDanger} />
        <AppText variant="label" style={{ color: colors.onDanger }}>
          {t('common.delete')}
        </AppText>
      </Touchable>
    );
  }

  return (
    <ReanimatedSwipeable
      ref={swipeableRef}
      overshootRight={false}
      renderRightActions={renderDeleteButton}
      onSwipeableOpenStartDrag={() => setIsSwiped(true)}
      onSwipeableClose={() => setIsSwiped(false)}
    >
      <SessionRow
        session={session}
        onPress={openSummary}
        accessibilityActions={[{ name: 'delete', label: t('history.delete.label') }]}
        onAccessibilityAction={requestDeletion}
      />
    </ReanimatedSwipeable>
  );
});

const styles = StyleSheet.create({
  deleteButton: {
    minWidth: 84,
    alignItems: 'center',
    justifyContent: 'center',
    marginLeft: SPACING.sm,
    padding: SPACING.sm,
    borderRadius: RADIUS.row,
  },
});
