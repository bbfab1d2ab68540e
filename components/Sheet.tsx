import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { CONTENT_COLUMN, RADIUS, SIZE, SPACING } from '../context/theme';
import { useTheme } from '../context/ThemeContext';
import { useIsFirstModal } from '../hooks/useIsFirstModal';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ToastHost } from './ToastHost';

interface SheetProps {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

/** A modal panel at the bottom of the screen. It is open while it is mounted, one at a time. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const isFirstModal = useIsFirstModal();
  return (
    <Modal
      visible={isFirstModal}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.fill, { backgroundColor: colors.scrim }]}
      >
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={onClose}
          style={[styles.fill, { minHeight: insets.top + SIZE.touchTarget }]}
        />
        <View
          style={[styles.panel, { backgroundColor: colors.background, borderColor: colors.track }]}
        >
          <View style={styles.header}>
            <AppText variant="sectionTitle" role="heading" style={styles.fill}>
              {title}
            </AppText>
            <View style={styles.closeButton}>
              <IconButton icon="close" label={t('common.close')} onPress={onClose} />
            </View>
          </View>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={[styles.content, { paddingBottom: insets.bottom + SPACING.xl }]}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
      {/* A native modal covers the app's own `ToastHost`. */}
      <ToastHost />
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  panel: {
    flexShrink: 1,
    borderTopWidth: 1,
    borderTopLeftRadius: RADIUS.pill,
    borderTopRightRadius: RADIUS.pill,
  },
  header: {
    ...CONTENT_COLUMN,
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: SPACING.md,
  },
  // Aligns the icon, not its touch target, with the edge of the content.
  closeButton: { marginRight: (SIZE.icon - SIZE.touchTarget) / 2 },
  content: { ...CONTENT_COLUMN, gap: SPACING.md },
});
