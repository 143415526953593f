import { useEffect, type ReactElement } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { CrashNet } from '@/components/kit/CrashNet';
import { PromptHost } from '@/components/kit/PromptHost';
import { AppStack } from '@/navigation/AppStack';
import { loadLaterScreens } from '@/navigation/deferred';
import { StartUpSetback } from '@/screens/start/StartUpSetback';
import { watchAccess } from '@/store/access';
import { startUp, tidyUp, useStartUp } from '@/store/startUp';

/** Work that the first screen does not need waits this long. */
const SETTLE_MS = 100;

function RunningApp(): ReactElement {
  useEffect(watchAccess, []);
  useEffect(() => {
    const timer = setTimeout(() => {
      loadLaterScreens();
      void tidyUp();
    }, SETTLE_MS);
    return () => clearTimeout(timer);
  }, []);
  return (
    <CrashNet>
      <AppStack />
    </CrashNet>
  );
}

export default function App(): ReactElement {
  const stage = useStartUp((state) => state.stage);
  useEffect(() => void startUp(), []);
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      {stage === 'READY' ? <RunningApp /> : stage !== 'LOADING' && <StartUpSetback failure={stage} />}
      <PromptHost />
    </SafeAreaProvider>
  );
}
