import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useCallback, useMemo, type FC } from 'react';
import { PushCoordinator } from '../components/notifications/PushCoordinator';
import { TierCelebration } from '../components/tiers/TierCelebration';
import { useAccount } from '../hooks/useAccount';
import { HomeScreen } from '../screens/home/HomeScreen';
import { dashboardTabs } from './routes/dashboardRoutes';
import { linkTabs } from './routes/linkRoutes';
import { networkTabs } from './routes/programmeRoutes';
import { toolkitTabs } from './routes/toolkitRoutes';
import { TabBar } from './TabBar';
import { filterRoutes, type TabParamList, type TabRoute } from './types';

const Tab = createBottomTabNavigator<TabParamList>();

const TABS: TabRoute[] = [
  { name: 'Home', component: HomeScreen, icon: 'house' },
  ...linkTabs,
  ...dashboardTabs,
  ...toolkitTabs,
  ...networkTabs,
];

/** Mounted for as long as a partner is signed in, so it also hosts what spans their screens. */
export const TabNavigator: FC = () => {
  const { enabledFeatures } = useAccount();
  const tabs = useMemo(() => filterRoutes(TABS, enabledFeatures), [enabledFeatures]);
  const renderTabBar = useCallback(
    (props: BottomTabBarProps) => <TabBar {...props} tabs={tabs} />,
    [tabs],
  );
  return (
    <>
      <Tab.Navigator tabBar={renderTabBar} screenOptions={{ headerShown: false }}>
        {tabs.map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
      <PushCoordinator />
      <TierCelebration />
    </>
  );
};
