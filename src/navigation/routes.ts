import {
  useNavigation,
  type NavigatorScreenParams,
  type RouteProp,
} from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { ScoreTexts } from '@/core/fieldTests/scoreForm';
import type { TestSetup } from '@/core/fieldTests/scoring';
import type { ProtocolId } from '@/core/fieldTests/testResult';

/** The screens inside the tabs' stacks. */
export type StackRoutes = {
  Timer: undefined;
  Editor: { workoutId?: string };
  Library: undefined;
  LibrarySession: { sessionId: string };
  Tests: undefined;
  TestSetup: { protocol: ProtocolId };
  /** `timedRun` is set when the Run screen has just timed the test. */
  ResultForm: { setup: TestSetup; timedRun?: { texts: ScoreTexts; isInterrupted: boolean } };
  TestResult: { resultId: string };
  History: undefined;
  Session: { sessionId: string };
  Feel: { sessionId: string };
  Profile: undefined;
  About: undefined;
  Roster: undefined;
  Athlete: { athleteId?: string; group?: string };
  ClassList: undefined;
};

type TabName = 'TimerTab' | 'LibraryTab' | 'TestsTab' | 'HistoryTab' | 'ProfileTab';

export type TabRoutes = Record<TabName, NavigatorScreenParams<StackRoutes> | undefined>;

export type RootRoutes = {
  Tabs: NavigatorScreenParams<TabRoutes> | undefined;
  Run: undefined;
  TestRun: undefined;
};

type AllRoutes = RootRoutes & TabRoutes & StackRoutes;

export interface ScreenProps<Name extends keyof AllRoutes> {
  route: RouteProp<AllRoutes, Name>;
}

/** Actions bubble up to whichever navigator owns the route, so one type serves every screen. */
export const useAppNavigation = () => useNavigation<NativeStackNavigationProp<AllRoutes>>();
