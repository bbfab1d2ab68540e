import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { SIZE, SPACING } from '../../../context/theme';
import { SessionTimer } from './SessionTimer';

export function LiveHeader(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={t('live.minimize')}
        onPress={() => navigation.goBack()}
        style={styles.side}
      >
        <Icon name="chevron-down" size={28} />
      </Touchable>
      <SessionTimer />
      <View style={styles.side} />
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: SPACING.xs,
  },
  side: {
    width: SIZE.liveControl,
    height: SIZE.liveControl,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
