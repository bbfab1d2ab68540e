import { TabBarLayoutCallbackContext, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { use, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { SIZE, SPACING } from '../context/theme';
import { useTheme } from '../context/ThemeContext';
import { RunningSessionBar } from '../screens/train/RunningSessionBar';
import { SessionNoticeSheet } from '../screens/train/SessionNoticeSheet';
import type { TabParamList } from './types';

const TAB_ICONS = {
  HomeTab: 'home',
  TrainTab: 'speedometer',
  StreamTab: 'play-circle',
  CoachTab: 'chatbubble-ellipses',
  ProgressTab: 'stats-chart',
} as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const reportLayout = use(TabBarLayoutCallbackContext);

  function selectTab(route: { key: string; name: string }): void {
    // On this event, the stack of the selected tab returns to its first screen.
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <View
      onLayout={(event) => reportLayout?.(event.nativeEvent.layout)}
      style={{ backgroundColor: colors.background, paddingBottom: insets.bottom }}
    >
      <SessionNoticeSheet />
      <RunningSessionBar />
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const name = route.name as keyof TabParamList;
          const label = t(`tabs.${name}`);
          const isSelected = index === state.index;
          const color = isSelected ? colors.text : colors.secondaryText;
          return (
            <Touchable
              key={route.key}
              role="tab"
              aria-label={label}
              aria-selected={isSelected}
              // The label has no room to scale, so iOS enlarges it on a long press.
              accessibilityShowsLargeContentViewer
              accessibilityLargeContentTitle={label}
              onPress={() => selectTab(route)}
              style={styles.tab}
            >
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                color={color}
              />
              <AppText
                variant="caption"
                numberOfLines={1}
                allowFontScaling={false}
                adjustsFontSizeToFit
                style={[{ color }, isSelected && styles.selectedLabel]}
              >
                {label}
              </AppText>
              <View style={[styles.underline, isSelected && { backgroundColor: color }]} />
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', height: SIZE.tabBar, paddingHorizontal: SPACING.xs },
  tab: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  selectedLabel: { fontWeight: '800' },
  underline: { width: '40%', height: 2, borderRadius: 1 },
});
