import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useTranslation } from 'react-i18next';
import { FloatingTabBar } from './FloatingTabBar';
import { LogTab } from './LogTab';
import { PumpsTab } from './PumpsTab';
import { ReportsTab } from './ReportsTab';
import { SettingsTab } from './SettingsTab';
import { STACK_OPTIONS } from './stackOptions';
import { TabVisibilityProvider } from './TabVisibilityProvider';
import { ZonesTab } from './ZonesTab';

const Tabs = createBottomTabNavigator();

export function FarmTabs() {
  const { t } = useTranslation();
  return (
    <Tabs.Navigator
      screenOptions={STACK_OPTIONS}
      screenLayout={(layoutProps) => <TabVisibilityProvider {...layoutProps} />}
      tabBar={(tabBarProps) => <FloatingTabBar {...tabBarProps} />}
    >
      <Tabs.Screen name="ZonesTab" component={ZonesTab} options={{ title: t('tabs.zones'), icon: 'map' }} />
      <Tabs.Screen name="LogTab" component={LogTab} options={{ title: t('tabs.log'), icon: 'format-list-bulleted' }} />
      <Tabs.Screen name="PumpsTab" component={PumpsTab} options={{ title: t('tabs.pumps'), icon: 'water-pump' }} />
      <Tabs.Screen name="ReportsTab" component={ReportsTab} options={{ title: t('tabs.reports'), icon: 'chart-bar' }} />
      <Tabs.Screen name="SettingsTab" component={SettingsTab} options={{ title: t('tabs.settings'), icon: 'cog' }} />
    </Tabs.Navigator>
  );
}
