import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { use, type ReactNode } from 'react';

import { ReducedMotionContext } from '@/components/layout/reducedMotion';
import { AboutScreen } from '@/screens/About/AboutScreen';
import { AthleteScreen } from '@/screens/Athlete/AthleteScreen';
import { ClassListScreen } from '@/screens/ClassList/ClassListScreen';
import { EditorScreen } from '@/screens/Editor/EditorScreen';
import { FeelScreen } from '@/screens/Feel/FeelScreen';
import { HistoryScreen } from '@/screens/History/HistoryScreen';
import { LibraryScreen } from '@/screens/Library/LibraryScreen';
import { LibrarySessionScreen } from '@/screens/LibrarySession/LibrarySessionScreen';
import { ProfileScreen } from '@/screens/Profile/ProfileScreen';
import { ResultFormScreen } from '@/screens/ResultForm/ResultFormScreen';
import { RosterScreen } from '@/screens/Roster/RosterScreen';
import { SessionScreen } from '@/screens/Session/SessionScreen';
import { TestResultScreen } from '@/screens/TestResult/TestResultScreen';
import { TestsScreen } from '@/screens/Tests/TestsScreen';
import { TestSetupScreen } from '@/screens/TestSetup/TestSetupScreen';
import { TimerScreen } from '@/screens/Timer/TimerScreen';
import { useAppLifecycle } from '@/state/appLifecycle';

import type { StackRoutes } from './routes';

const Stack = createNativeStackNavigator<StackRoutes>();

const TabStack = ({ children }: { children: ReactNode }) => {
  const animation = use(ReducedMotionContext) ? 'none' : 'default';
  return (
    <Stack.Navigator screenOptions={{ headerShown: false, animation }}>{children}</Stack.Navigator>
  );
};

/** Waits for the logbook, so that its screens never flash an empty state. */
const LogbookStack = ({ children }: { children: ReactNode }) =>
  useAppLifecycle((state) => state.isLogbookLoaded) && <TabStack>{children}</TabStack>;

const renderRosterScreens = () => (
  <>
    <Stack.Screen name="Roster" component={RosterScreen} />
    <Stack.Screen name="Athlete" component={AthleteScreen} />
    <Stack.Screen name="ClassList" component={ClassListScreen} />
  </>
);

export const TimerStack = () => (
  <TabStack>
    <Stack.Screen name="Timer" component={TimerScreen} />
    <Stack.Screen name="Editor" component={EditorScreen} />
  </TabStack>
);

export const LibraryStack = () => (
  <LogbookStack>
    <Stack.Screen name="Library" component={LibraryScreen} />
    <Stack.Screen name="LibrarySession" component={LibrarySessionScreen} />
  </LogbookStack>
);

export const TestsStack = () => (
  <LogbookStack>
    <Stack.Screen name="Tests" component={TestsScreen} />
    <Stack.Screen name="TestSetup" component={TestSetupScreen} />
    <Stack.Screen name="ResultForm" component={ResultFormScreen} />
    <Stack.Screen name="TestResult" component={TestResultScreen} />
    {renderRosterScreens()}
  </LogbookStack>
);

export const HistoryStack = () => (
  <LogbookStack>
    <Stack.Screen name="History" component={HistoryScreen} />
    <Stack.Screen name="Session" component={SessionScreen} />
    <Stack.Screen name="Feel" component={FeelScreen} getId={({ params }) => params.sessionId} />
    <Stack.Screen name="TestResult" component={TestResultScreen} />
  </LogbookStack>
);

export const ProfileStack = () => (
  <LogbookStack>
    <Stack.Screen name="Profile" component={ProfileScreen} />
    <Stack.Screen name="About" component={AboutScreen} />
    {renderRosterScreens()}
  </LogbookStack>
);
