import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

type OfTeam = { teamId: string };
export type OfSession = OfTeam & { sessionId: string };

export type TeamTabs = { Sessions: undefined; Players: undefined; SeasonPlan: undefined; Scans: undefined };

export type Routes = {
  Onboarding: undefined;
  Teams: undefined;
  /** With `thenBack`, saving a new team returns to the caller instead of opening the team. */
  TeamForm: Partial<OfTeam> & { thenBack?: boolean };
  Team: OfTeam & Partial<NavigatorScreenParams<TeamTabs>>;
  Generator: OfTeam & { date?: string };
  Session: OfSession;
  RunningOrder: OfSession;
  /** Swaps the block, or adds one when there is no `blockId`. */
  ExercisePicker: OfSession & { blockId?: string };
  ExerciseBoard: { exerciseId: string; level: number; playOn?: string };
  KeeperProgramme: OfTeam;
  KeeperStep: OfTeam & { step: number };
  Live: OfSession;
  Setup: OfSession;
  TrainingCard: OfSession;
  SharedSession: { uri: string };
  PlayerForm: OfTeam & { playerId?: string };
  PlayerScans: OfTeam & { playerId: string };
  ScanForm: OfTeam & { playerId: string; date?: string };
  MatchClock: OfTeam;
  Magnets: OfTeam;
  Settings: undefined;
  Paywall: undefined;
};

export type ScreenProps<Name extends keyof Routes> = NativeStackScreenProps<Routes, Name>;

declare global {
  // React Navigation types its hooks through this namespace.
  namespace ReactNavigation {
    interface RootParamList extends Routes {
      Onboarding: undefined;
    }
  }
}
