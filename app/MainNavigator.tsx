import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { AccountContext } from '@/contexts/session';
import type { Routes } from '@/hooks/routes';
import { useLiveQuery } from '@/hooks/useLiveQuery';
import { accountOf } from '@/services/core';
import { colors } from '@/theme';
import { AppListScreen } from './AppListScreen';
import { ChatScreen } from './assistant/ChatScreen';
import { ScannerScreen } from './capture/ScannerScreen';
import { AssetHistoryScreen } from './forms/AssetHistoryScreen';
import { FormNavigator } from './forms/FormNavigator';
import { SubmissionScreen } from './forms/SubmissionScreen';
import { ArrangeScreen } from './home/ArrangeScreen';
import { HomeNavigator } from './home/HomeNavigator';
import { ReportScreen } from './insights/ReportScreen';
import { LanguageScreen } from './settings/LanguageScreen';
import { PrivacyScreen } from './settings/PrivacyScreen';
import { QueueScreen } from './settings/QueueScreen';
import { SettingsScreen } from './settings/SettingsScreen';
import { TaskFormScreen } from './tasks/TaskFormScreen';
import { TaskScreen } from './tasks/TaskScreen';
import { ApprovalsScreen } from './team/ApprovalsScreen';
import { CrewScreen } from './team/CrewScreen';
import { NoticesScreen } from './team/NoticesScreen';
import { RunScreen } from './team/RunScreen';

const Stack = createNativeStackNavigator<Routes>();
const theme = {
  ...DefaultTheme,
  colors: {
    ...DefaultTheme.colors,
    primary: colors.accent,
    background: colors.page,
    border: colors.line,
  },
};

export function MainNavigator() {
  const account = useLiveQuery({
    on: ['users', 'orgs'],
    load: ({ db, userId }) => db.read((repositories) => accountOf(repositories, userId)),
  });
  if (!account) return null;

  return (
    <AccountContext value={account}>
      <NavigationContainer theme={theme}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="AppList" component={AppListScreen} />
          <Stack.Screen name="AppHome" component={HomeNavigator} />
          <Stack.Screen name="Arrange" component={ArrangeScreen} />
          <Stack.Screen name="Scanner" component={ScannerScreen} />
          {/* A stroke of a signature must not be taken for a swipe back. */}
          <Stack.Screen name="Form" component={FormNavigator} options={{ gestureEnabled: false }} />
          <Stack.Screen name="Submission" component={SubmissionScreen} />
          <Stack.Screen name="AssetHistory" component={AssetHistoryScreen} />
          <Stack.Screen name="Task" component={TaskScreen} />
          <Stack.Screen name="TaskForm" component={TaskFormScreen} />
          <Stack.Screen name="Approvals" component={ApprovalsScreen} />
          <Stack.Screen name="Run" component={RunScreen} />
          <Stack.Screen name="Notices" component={NoticesScreen} />
          <Stack.Screen name="Chat" component={ChatScreen} />
          <Stack.Screen name="Report" component={ReportScreen} />
          <Stack.Screen name="Crew" component={CrewScreen} />
          <Stack.Screen name="Settings" component={SettingsScreen} />
          <Stack.Screen name="Queue" component={QueueScreen} />
          <Stack.Screen name="Language" component={LanguageScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </AccountContext>
  );
}
