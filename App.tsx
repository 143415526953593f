import { useEffect, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashNet } from '@/components/kit/CrashNet';
import { PromptHost } from '@/components/kit/PromptHost';
import { AppStack } from '@/navigation/AppStack';
import { warmUp } from '@/navigation/warmUp';
import { StartUpSetback } from '@/screens/start/StartUpSetback';
import { watchAccess } from '@/store/access';
import { useStartUp } from '@/store/startUp';
import { navySkin } from '@/theme/skins';

function RunningApp(): ReactElement {
  useEffect(watchAccess, []);
  useEffect(warmUp, []);
  return (
    <CrashNet>
      <AppStack />
    </CrashNet>
  );
}

export default function App(): ReactElement {
  const stage = useStartUp((state) => state.stage);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics} style={{ backgroundColor: navySkin.page }}>
      {stage === 'READY' ? <RunningApp /> : stage !== 'LOADING' && <StartUpSetback failure={stage} />}
      <PromptHost />
    </SafeAreaProvider>
  );
}
