import { BottomTabBar, BottomTabView, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { FlashList } from '@shopify/flash-list';
import type { ComponentType } from 'react';
import { useForm } from 'react-hook-form';
import { Gesture } from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { ScreenContainer } from 'react-native-screens';
import { catalog } from '@/catalog';
import { TrainingBoard } from '@/components/board/TrainingBoard';
import { BlockCard } from '@/components/session/BlockCard';
import { SessionRow } from '@/components/session/SessionRow';
import { dayOf, shortDay } from '@/engine/days';
import { generateSession } from '@/engine/generator/generateSession';
import { PaywallScreen } from '@/screens/billing/PaywallScreen';
import { withSession, withTeam } from '@/screens/common/withRecords';
import { GeneratorFields } from '@/screens/generator/GeneratorFields';
import { GeneratorScreen } from '@/screens/generator/GeneratorScreen';
import { KeeperProgrammeScreen } from '@/screens/keeper/KeeperProgrammeScreen';
import { KeeperStepScreen } from '@/screens/keeper/KeeperStepScreen';
import { LiveScreen } from '@/screens/live/LiveScreen';
import { MagnetsScreen } from '@/screens/match/MagnetsScreen';
import { MatchClockScreen } from '@/screens/match/MatchClockScreen';
import { PlayerFormScreen } from '@/screens/players/PlayerFormScreen';
import { ProfileScreen } from '@/screens/profile/ProfileScreen';
import { PlayerScansScreen } from '@/screens/scans/PlayerScansScreen';
import { ScanFormScreen } from '@/screens/scans/ScanFormScreen';
import { ExerciseBoardScreen } from '@/screens/session/ExerciseBoardScreen';
import { ExercisePickerScreen } from '@/screens/session/ExercisePickerScreen';
import { RunningOrderScreen } from '@/screens/session/RunningOrderScreen';
import { SessionScreen } from '@/screens/session/SessionScreen';
import { SetupScreen } from '@/screens/setup/SetupScreen';
import { SharedSessionScreen } from '@/screens/sharing/SharedSessionScreen';
import { TrainingCardScreen } from '@/screens/sharing/TrainingCardScreen';
import { NextSession } from '@/screens/team/NextSession';
import { PitchTools } from '@/screens/team/PitchTools';
import { SessionsTab } from '@/screens/team/SessionsTab';
import { TeamFormScreen } from '@/screens/teams/TeamFormScreen';
import { ALL_SHELVES } from '@/store/teamRecords';
import { sessionSchema } from '@/types/records';
import type { Routes, ScreenProps } from '@/types/routes';
import { SectionBar } from './SectionBar';
import { TeamSections } from './TeamSections';

export type LaterRoute = Exclude<keyof Routes, 'Onboarding' | 'Teams'>;

/** Every screen that start-up does not show. Metro inlines these imports, so each runs when its function is called. */
export const laterScreens: { [Name in LaterRoute]: () => ComponentType<ScreenProps<Name>> } = {
  TeamForm: () => TeamFormScreen,
  Team: () => withTeam<'Team'>(TeamSections),
  Generator: () => withTeam<'Generator'>(GeneratorScreen),
  Session: () => withSession<'Session'>(SessionScreen),
  RunningOrder: () => withSession<'RunningOrder'>(RunningOrderScreen),
  ExercisePicker: () => withSession<'ExercisePicker'>(ExercisePickerScreen),
  ExerciseBoard: () => ExerciseBoardScreen,
  KeeperProgramme: () => withTeam<'KeeperProgramme'>(KeeperProgrammeScreen),
  KeeperStep: () => withTeam<'KeeperStep'>(KeeperStepScreen),
  Live: () => withSession<'Live'>(LiveScreen),
  Setup: () => withSession<'Setup'>(SetupScreen),
  TrainingCard: () => withSession<'TrainingCard'>(TrainingCardScreen),
  SharedSession: () => SharedSessionScreen,
  PlayerForm: () => withTeam<'PlayerForm'>(PlayerFormScreen),
  PlayerScans: () => withTeam<'PlayerScans'>(PlayerScansScreen, ALL_SHELVES),
  ScanForm: () => withTeam<'ScanForm'>(ScanFormScreen, ALL_SHELVES),
  MatchClock: () => withTeam<'MatchClock'>(MatchClockScreen),
  Magnets: () => withTeam<'Magnets'>(MagnetsScreen),
  Settings: () => ProfileScreen,
  Paywall: () => PaywallScreen,
};

/** The modules that take longest to run, in the order a coach meets them. Calling a function runs its module. */
export const heavyModules: (() => unknown)[] = [
  () => catalog,
  () => FlashList,
  () => [createBottomTabNavigator, BottomTabView, BottomTabBar, ScreenContainer],
  () => shortDay(dayOf(Date.now())),
  () => sessionSchema,
  () => [TeamSections, SectionBar],
  () => [SessionsTab, NextSession, PitchTools, SessionRow],
  () => useForm,
  () => [GeneratorScreen, GeneratorFields],
  () => generateSession,
  () => BlockCard,
  () => TrainingBoard,
  () => useSharedValue,
  () => Gesture,
  () => RunningOrderScreen,
];
