import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useShallow } from 'zustand/react/shallow';
import { ActionButton } from '@/components/kit/ActionButton';
import { Down } from '@/components/kit/Flow';
import { Page } from '@/components/kit/Page';
import { PageHeader } from '@/components/kit/PageHeader';
import { BlockBrief } from '@/components/live/BlockBrief';
import { SetUpNote } from '@/components/live/SetUpNote';
import { Words } from '@/components/typography/Words';
import { inLastMinute, placeLine } from '@/engine/live/readings';
import { currentPart, standingOf, type Standing } from '@/engine/live/timeline';
import { shiftLevel } from '@/engine/session/editing';
import { stageName } from '@/engine/session/phrases';
import { usePaceMetres } from '@/store/coach';
import { useLive } from '@/store/liveRun';
import { editSession } from '@/store/sessionEdits';
import { gaps } from '@/theme/measures';
import { brightSkin } from '@/theme/skins';
import type { Session } from '@/types/records';
import { useBlockViews } from '../common/useBlockViews';
import { stopIfSure } from './stopIfSure';
import { ClockTroubles } from './ClockTroubles';
import { RunClock } from './RunClock';
import { ClockKeys, MoreKeys } from './RunKeys';
import { runLayout } from './runLayout';
import { ShowPlayers } from './ShowPlayers';
import { WaitSwitch } from './WaitSwitch';

const STOPPED: Partial<Record<Standing, string>> = { PAUSED: 'Paused. ', WAITING: 'Waiting for you. ' };

/** A run under way. It selects only what changes with the block, so a tick does not reach it. */
export function LiveRunning({
  session,
  onPocket,
}: {
  session: Session;
  onPocket: () => void;
}): ReactElement | null {
  const navigation = useNavigation();
  const screen = useWindowDimensions();
  const paceMetres = usePaceMetres();
  const views = useBlockViews(session);
  const [showingPlayers, setShowingPlayers] = useState(false);
  const scroller = useRef<ScrollView>(null);
  const now = useLive(
    useShallow(
      ({ run }) =>
        run && {
          blockId: currentPart(run.timeline)?.id,
          nextId: run.timeline.parts[run.timeline.index + 1]?.id,
          place: placeLine(run.timeline),
          standing: standingOf(run.timeline),
          closing: inLastMinute(run.timeline),
        },
    ),
  );
  useEffect(() => void scroller.current?.scrollTo({ y: 0, animated: false }), [now?.blockId, now?.closing]);

  const [view, next] = [now?.blockId, now?.nextId].map((id) => views.find(({ block }) => block.id === id));
  if (!now || !view) return null;
  const { exercise, block } = view;

  if (showingPlayers) return <ShowPlayers exercise={exercise} onClose={() => setShowingPlayers(false)} />;

  const { wide, roomy, deskWidth, clockSize, boardHeight } = runLayout(screen);
  const moreKeys = <MoreKeys onPlayers={() => setShowingPlayers(true)} onPocket={onPocket} />;
  const clock = (
    <View style={styles.clock}>
      <PageHeader
        title={exercise.title}
        subtitle={`${now.place} · ${stageName(exercise)}`}
        onBack={navigation.goBack}
      />
      <Down gap="hair" style={styles.inset}>
        <RunClock size={clockSize} withProgress />
        <Words
          as="strong"
          tone={now.standing === 'RUNNING' ? 'soft' : 'caution'}
          centred
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {(STOPPED[now.standing] ?? '') + (next ? `Next: ${next.exercise.title}` : 'Last block')}
        </Words>
        {!wide && <ClockTroubles />}
      </Down>
    </View>
  );
  const keys = (
    <Down style={[styles.inset, styles.keys]}>
      {roomy && moreKeys}
      <ClockKeys standing={now.standing} last={!next} />
    </Down>
  );
  const brief = (
    <Down grow gap="hair" style={!wide && styles.ruled}>
      {wide && <ClockTroubles />}
      <ScrollView ref={scroller} tabIndex={0} contentContainerStyle={styles.brief}>
        {now.standing === 'WAITING' && (
          <SetUpNote title="Set up, then tap Start" view={view} paceMetres={paceMetres} />
        )}
        {now.closing && next && (
          <SetUpNote
            ahead
            title={`Set up next: ${next.exercise.title}`}
            view={next}
            paceMetres={paceMetres}
          />
        )}
        <BlockBrief
          view={view}
          boardHeight={boardHeight}
          onShift={(by) => editSession(session, (current) => shiftLevel(current, block.id, by))}
        >
          {!roomy && moreKeys}
        </BlockBrief>
        <WaitSwitch session={session} />
        <ActionButton label="Stop without finishing" weight="danger" onPress={stopIfSure} />
      </ScrollView>
    </Down>
  );

  return (
    <Page bright bare fixed>
      {wide ? (
        <View style={styles.beside}>
          <View style={[styles.desk, { width: deskWidth + 2 * gaps.tight }]}>
            {clock}
            {keys}
          </View>
          {brief}
        </View>
      ) : (
        <>
          {clock}
          {brief}
          {keys}
        </>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  beside: { flex: 1, flexDirection: 'row' },
  desk: { justifyContent: 'space-between' },
  clock: { flexShrink: 1, overflow: 'hidden' },
  ruled: { marginTop: gaps.hair, borderTopWidth: 1, borderBottomWidth: 1, borderColor: brightSkin.hairline },
  inset: { paddingHorizontal: gaps.tight },
  keys: { paddingVertical: gaps.tight },
  brief: { padding: gaps.tight, gap: gaps.snug },
});
