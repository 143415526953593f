import { useIsFocused, usePreventRemove } from '@react-navigation/native';
import { useEffect, useLayoutEffect, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { holdAwake, holdBright } from '@/device/screen';
import { standingOf } from '@/engine/live/timeline';
import { driveRun } from '@/store/liveActions';
import { runOf, useLive } from '@/store/liveRun';
import { ask } from '@/store/prompts';
import type { SessionScreenProps } from '../common/withRecords';
import { LiveRunning } from './LiveRunning';
import { LiveStart } from './LiveStart';
import { LiveSummary } from './LiveSummary';
import { PocketCover } from './PocketCover';
import { WhistleFlash } from './WhistleFlash';

const LEAVE = {
  title: 'Leave Live?',
  message: 'The clock goes on, but the phone may lock and miss the whistle. Home leads back here.',
  yes: 'Leave',
  no: 'Stay',
};

export function LiveScreen({ navigation, team, session }: SessionScreenProps<'Live'>): ReactElement {
  const started = useLive((live) => runOf(live, session) !== undefined);
  const finished = useLive((live) => {
    const timeline = runOf(live, session)?.timeline;
    return timeline && standingOf(timeline) === 'OVER' ? timeline : undefined;
  });
  // The summary outlives the run, which is deleted as soon as the session is done.
  const [summary, setSummary] = useState(finished);
  if (finished && !summary) setSummary(finished);
  const [pocketed, setPocketed] = useState(false);

  useLayoutEffect(() => driveRun(), [session]);
  const onPitch = useIsFocused() && !summary;
  useEffect(() => (onPitch ? holdAwake('live') : undefined), [onPitch]);
  useEffect(() => (onPitch ? holdBright() : undefined), [onPitch]);
  usePreventRemove(pocketed || (started && !summary), async ({ data }) => {
    if (!pocketed && (await ask(LEAVE))) navigation.dispatch(data.action);
  });

  return (
    <View style={styles.filling}>
      {summary ? (
        <View style={pocketed ? styles.hidden : styles.filling}>
          <LiveSummary session={session} teamName={team.name} timeline={summary} />
        </View>
      ) : started ? (
        !pocketed && <LiveRunning session={session} onPocket={() => setPocketed(true)} />
      ) : (
        <LiveStart session={session} teamName={team.name} />
      )}
      {pocketed && <PocketCover over={!!summary} onLeave={() => setPocketed(false)} />}
      <WhistleFlash />
    </View>
  );
}

const styles = StyleSheet.create({ filling: { flex: 1 }, hidden: { display: 'none' } });
