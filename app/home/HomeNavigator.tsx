import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { Tab } from '@waypost/domain/apps';
import { createElement, type ComponentType } from 'react';
import type { TabProps } from '@/components/home/TabFrame';
import type { ScreenProps } from '@/hooks/routes';
import { useArrangement } from '@/hooks/useArrangement';
import { AssistantTab } from '../assistant/AssistantTab';
import { FormsTab } from '../forms/FormsTab';
import { DashboardsTab } from '../insights/DashboardsTab';
import { ReportsTab } from '../insights/ReportsTab';
import { TasksTab } from '../tasks/TasksTab';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<Record<Tab, undefined>>();

const SCREENS: Record<Tab, ComponentType<TabProps>> = {
  forms: FormsTab,
  tasks: TasksTab,
  assistant: AssistantTab,
  dashboards: DashboardsTab,
  reports: ReportsTab,
};

export function HomeNavigator({ route }: ScreenProps<'AppHome'>) {
  const arrangement = useArrangement(route.params.appId);
  if (!arrangement) return null;

  const { app, layout, tabs } = arrangement;
  return (
    <Tabs.Navigator
      backBehavior="none"
      screenOptions={{ headerShown: false }}
      tabBar={({ state, navigation }) => (
        <TabBar tabs={tabs} current={tabs[state.index]} onPress={navigation.navigate} />
      )}
    >
      {tabs.map((tab) => (
        <Tabs.Screen key={tab} name={tab}>
          {() => createElement(SCREENS[tab], { app, layout })}
        </Tabs.Screen>
      ))}
    </Tabs.Navigator>
  );
}
