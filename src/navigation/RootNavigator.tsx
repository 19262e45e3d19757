import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

import { AssessScreen } from '@/screens/AssessScreen';
import { BackupScreen } from '@/screens/BackupScreen';
import { ClassReportScreen } from '@/screens/ClassReportScreen';
import { DeleteAllDataScreen } from '@/screens/DeleteAllDataScreen';
import { DraftResultsScreen } from '@/screens/DraftResultsScreen';
import { HistoryScreen } from '@/screens/HistoryScreen';
import { LiveSessionScreen } from '@/screens/LiveSessionScreen';
import { ManualEntryScreen } from '@/screens/ManualEntryScreen';
import { PracticeSessionScreen } from '@/screens/PracticeSessionScreen';
import { PromotionScreen } from '@/screens/PromotionScreen';
import { RecordReportScreen } from '@/screens/RecordReportScreen';
import { RestoreScreen } from '@/screens/RestoreScreen';
import { RosterImportScreen } from '@/screens/RosterImportScreen';
import { SavedResultsScreen } from '@/screens/SavedResultsScreen';
import { ScoringGuideScreen } from '@/screens/ScoringGuideScreen';
import { SettingsScreen } from '@/screens/SettingsScreen';
import { StudentDetailScreen } from '@/screens/StudentDetailScreen';
import { StudentFormScreen } from '@/screens/StudentFormScreen';
import { StudentReportScreen } from '@/screens/StudentReportScreen';
import { StudentsScreen } from '@/screens/StudentsScreen';
import { WordsReadScreen } from '@/screens/WordsReadScreen';

import type { RootParamList, TabParamList } from './routes';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator<TabParamList>();
const Stack = createNativeStackNavigator<RootParamList>();

const SCREEN_OPTIONS = { headerShown: false };
/** Disables the back swipe, which covers the whole screen from iOS 26 on. */
const SESSION_OPTIONS = { gestureEnabled: false };

function TabNavigator(): ReactElement {
  return (
    <Tabs.Navigator screenOptions={SCREEN_OPTIONS} tabBar={(props) => <TabBar {...props} />}>
      <Tabs.Screen name="Assess" getComponent={() => AssessScreen} />
      <Tabs.Screen name="Students" getComponent={() => StudentsScreen} />
      <Tabs.Screen name="History" getComponent={() => HistoryScreen} />
      <Tabs.Screen name="Settings" getComponent={() => SettingsScreen} />
    </Tabs.Navigator>
  );
}

/** With Metro's inline requires, `getComponent` evaluates a screen's module when it first opens. */
export function RootNavigator(): ReactElement {
  return (
    <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
      <Stack.Screen name="Tabs" component={TabNavigator} />
      <Stack.Screen
        name="LiveSession"
        getComponent={() => LiveSessionScreen}
        options={SESSION_OPTIONS}
      />
      <Stack.Screen name="WordsRead" getComponent={() => WordsReadScreen} />
      <Stack.Screen name="ManualEntry" getComponent={() => ManualEntryScreen} />
      <Stack.Screen name="DraftResults" getComponent={() => DraftResultsScreen} />
      <Stack.Screen name="SavedResults" getComponent={() => SavedResultsScreen} />
      <Stack.Screen name="StudentDetail" getComponent={() => StudentDetailScreen} />
      <Stack.Screen name="StudentForm" getComponent={() => StudentFormScreen} />
      <Stack.Screen name="RecordReport" getComponent={() => RecordReportScreen} />
      <Stack.Screen name="StudentReport" getComponent={() => StudentReportScreen} />
      <Stack.Screen name="ClassReport" getComponent={() => ClassReportScreen} />
      <Stack.Screen name="RosterImport" getComponent={() => RosterImportScreen} />
      <Stack.Screen name="Promotion" getComponent={() => PromotionScreen} />
      <Stack.Screen name="ScoringGuide" getComponent={() => ScoringGuideScreen} />
      <Stack.Screen
        name="PracticeSession"
        getComponent={() => PracticeSessionScreen}
        options={SESSION_OPTIONS}
      />
      <Stack.Screen name="Backup" getComponent={() => BackupScreen} />
      <Stack.Screen name="Restore" getComponent={() => RestoreScreen} />
      <Stack.Screen name="DeleteAllData" getComponent={() => DeleteAllDataScreen} />
    </Stack.Navigator>
  );
}
