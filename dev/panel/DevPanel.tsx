import { type ReactElement, useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { RADIUS, SIZE } from '../../context/theme';
import { useTheme } from '../../context/ThemeContext';
import { PanelSheet, type PanelSheetProps } from './PanelSheet';

/** Narrower than the margin beside the content column on the smallest phone. */
const HANDLE_WIDTH = 15;

export function DevPanel(props: Omit<PanelSheetProps, 'onClose'>): ReactElement {
  const { colors } = useTheme();
  const [isOpen, setIsOpen] = useState(false);

  if (isOpen) {
    return (
      <I18nextProvider i18n={props.devTools.services.i18n}>
        <PanelSheet {...props} onClose={() => setIsOpen(false)} />
      </I18nextProvider>
    );
  }
  return (
    <Touchable
      testID="dev-panel-handle"
      aria-label="Open developer panel"
      onPress={() => setIsOpen(true)}
      style={[styles.handle, { backgroundColor: colors.track }]}
    >
      <Icon name="construct" size={11} color={colors.secondaryText} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  handle: {
    position: 'absolute',
    top: '45%',
    right: 0,
    width: HANDLE_WIDTH,
    height: SIZE.liveControl,
    alignItems: 'center',
    justifyContent: 'center',
    borderTopLeftRadius: RADIUS.choice,
    borderBottomLeftRadius: RADIUS.choice,
  },
});
