import { DarkTheme, NavigationContainer, useNavigationContainerRef } from '@react-navigation/native';
import {
  createNativeStackNavigator,
  type NativeStackNavigationOptions,
} from '@react-navigation/native-stack';
import { useEffect, type ReactElement } from 'react';
import { IncomingFiles } from '@/screens/sharing/IncomingFiles';
import { OnboardingScreen } from '@/screens/start/OnboardingScreen';
import { TeamsScreen } from '@/screens/teams/TeamsScreen';
import { useAccess } from '@/store/access';
import { useCoach } from '@/store/coach';
import { useStartUp } from '@/store/startUp';
import { navySkin } from '@/theme/skins';
import type { Routes } from '@/types/routes';
import { deferred } from './deferred';
import type { LaterRoute } from './laterScreens';
import { NO_HEADER } from './noHeader';

const Stack = createNativeStackNavigator<Routes>();

/** For screens where a sideways drag moves something, or leaving by accident would hurt. */
const NO_SWIPE_BACK = { gestureEnabled: false };

const LATER_OPTIONS: Record<LaterRoute, NativeStackNavigationOptions> = {
  TeamForm: {},
  Team: {},
  Generator: {},
  Session: {},
  RunningOrder: NO_SWIPE_BACK,
  ExercisePicker: {},
  ExerciseBoard: NO_SWIPE_BACK,
  KeeperProgramme: {},
  KeeperStep: {},
  Live: NO_SWIPE_BACK,
  Setup: {},
  TrainingCard: {},
  SharedSession: {},
  PlayerForm: {},
  PlayerScans: {},
  ScanForm: {},
  MatchClock: {},
  Magnets: NO_SWIPE_BACK,
  Settings: {},
  Paywall: { animation: 'slide_from_bottom' },
};

const later = (Object.keys(LATER_OPTIONS) as LaterRoute[]).map((name) => (
  <Stack.Screen key={name} name={name} component={deferred(name)} options={LATER_OPTIONS[name]} />
));

const theme = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, background: navySkin.page, primary: navySkin.accent },
};

export function AppStack(): ReactElement {
  const navigation = useNavigationContainerRef<Routes>();
  const returning = useStartUp((state) => state.returning);
  const onboarded = useCoach(({ coach }) => coach !== undefined) || returning;

  useEffect(
    () =>
      useAccess.subscribe(({ held }, before) => {
        if (held && !before.held) navigation.navigate('Paywall');
      }),
    [navigation],
  );

  return (
    <NavigationContainer ref={navigation} theme={theme} documentTitle={{ enabled: false }}>
      <Stack.Navigator screenOptions={NO_HEADER}>
        {onboarded ? (
          <>
            <Stack.Screen name="Teams" component={TeamsScreen} />
            {later}
          </>
        ) : (
          <Stack.Screen name="Onboarding" component={OnboardingScreen} />
        )}
      </Stack.Navigator>
      {onboarded && <IncomingFiles />}
    </NavigationContainer>
  );
}
