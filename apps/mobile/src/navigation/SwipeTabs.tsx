import {
  createMaterialTopTabNavigator,
  type MaterialTopTabBarProps,
} from '@react-navigation/material-top-tabs';
import { useEffect, useEffectEvent, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { ScrollContent } from '../components/ScrollContent';
import { SegmentedControl } from '../components/SegmentedControl';
import { Skeleton } from '../components/Skeleton';
import { SPACING } from '../constants/spacing';

const Tabs = createMaterialTopTabNavigator();

interface SwipeTabsProps<Name extends string> {
  tabs: readonly { name: Name; count?: number; content: ReactNode }[];
  /** The host screen's params. Each navigation to the screen replaces the object and selects its `tab`. */
  routeParams: { tab?: Name };
}

function TabBar({
  tabs,
  routeParams,
  state,
  navigation,
  position,
}: SwipeTabsProps<string> & MaterialTopTabBarProps): ReactNode {
  const selectRequestedTab = useEffectEvent((name: string) => navigation.navigate(name));
  useEffect(() => {
    if (routeParams.tab) selectRequestedTab(routeParams.tab);
  }, [routeParams]);

  return (
    <View style={styles.tabBar}>
      <SegmentedControl
        options={tabs.map(({ name, count }) => ({ value: name, label: name, count }))}
        value={state.routeNames[state.index] ?? ''}
        position={position}
        onChange={(name) => navigation.navigate(name)}
      />
    </View>
  );
}

function renderPlaceholder(): ReactNode {
  return (
    <ScrollContent>
      <Skeleton />
    </ScrollContent>
  );
}

export function SwipeTabs<Name extends string>({ tabs, routeParams }: SwipeTabsProps<Name>): ReactNode {
  const isMotionReduced = useReducedMotion();
  return (
    <Tabs.Navigator
      initialRouteName={routeParams.tab}
      backBehavior="none"
      screenOptions={{ lazy: true, lazyPlaceholder: renderPlaceholder, animationEnabled: !isMotionReduced }}
      tabBar={(tabBarProps) => <TabBar {...tabBarProps} tabs={tabs} routeParams={routeParams} />}
    >
      {tabs.map(({ name, content }) => (
        <Tabs.Screen key={name} name={name}>
          {() => content}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  tabBar: { paddingHorizontal: SPACING.gutter, paddingBottom: SPACING.sm },
});
