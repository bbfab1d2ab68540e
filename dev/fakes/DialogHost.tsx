import type { ReactElement } from 'react';
import { Modal, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { CONTENT_COLUMN } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import type { FakeDialogs } from './FakeDialogs';

export function DialogHost({ dialogs }: { dialogs: FakeDialogs }): ReactElement | null {
  const { colors } = useTheme();
  const { dialog } = useStore(dialogs.store);
  if (!dialog) return null;
  return (
    <Modal transparent aria-label={dialog.title} onRequestClose={() => dialog.closeDialog(false)}>
      <View style={[styles.scrim, { backgroundColor: colors.scrim }]}>
        <Card testID="confirmation-dialog" title={dialog.title} style={CONTENT_COLUMN}>
          {dialog.message !== undefined && <AppText>{dialog.message}</AppText>}
          <Button
            variant={dialog.isDestructive ? 'danger' : 'primary'}
            label={dialog.confirmLabel}
            onPress={() => dialog.closeDialog(true)}
          />
          <Button
            variant="outline"
            label={dialog.cancelLabel}
            onPress={() => dialog.closeDialog(false)}
          />
        </Card>
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: 'center' },
});
