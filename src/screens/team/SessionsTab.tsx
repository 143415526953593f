import { useNavigation } from '@react-navigation/native';
import Zap from '@lucide/icons/icons/zap';
import { useCallback, useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/kit/ActionButton';
import { Down } from '@/components/kit/Flow';
import { LongList } from '@/components/kit/LongList';
import { column, PageBody } from '@/components/kit/PageBody';
import { SectionTitle } from '@/components/kit/Section';
import { usePainted } from '@/components/kit/useStaged';
import { SessionRow } from '@/components/session/SessionRow';
import { splitByToday } from '@/engine/session/order';
import { useRecords } from '@/store/teamRecords';
import type { Session } from '@/types/records';
import type { Team } from '@/types/team';
import { DamageNotice } from '../common/DamageNotice';
import { useToday } from '../common/useToday';
import { NextSession } from './NextSession';
import { PitchTools } from './PitchTools';

const under = (title: string, sessions: Session[]): (string | Session)[] =>
  sessions.length ? [title, ...sessions] : [];

export function SessionsTab({ team }: { team: Team }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const sessions = useRecords(team.id, 'sessions');
  const { next, rows } = useMemo(() => {
    const { upcoming, past } = splitByToday(sessions, today);
    return { next: upcoming[0], rows: [...under('Upcoming', upcoming.slice(1)), ...under('Past', past)] };
  }, [sessions, today]);
  // While this function is the same, an edit redraws only its session's row.
  const renderRow = useCallback(
    ({ item }: { item: string | Session }) =>
      typeof item === 'string' ? (
        <SectionTitle>{item}</SectionTitle>
      ) : (
        <SessionRow
          session={item}
          onPress={() => navigation.navigate('Session', { teamId: item.teamId, sessionId: item.id })}
        />
      ),
    [navigation],
  );
  const painted = usePainted();
  const lead = (
    <>
      <DamageNotice teamId={team.id} />
      <NextSession team={team} session={next} today={today} />
    </>
  );
  const plan = (): void => navigation.navigate('Generator', { teamId: team.id });

  return (
    <PageBody
      fixed
      footer={<ActionButton label="Plan a session" glyph={Zap} weight="main" grow onPress={plan} />}
    >
      {painted ? (
        <LongList
          data={rows}
          keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
          getItemType={(row) => typeof row}
          ListHeaderComponent={
            <Down gap="snug">
              {lead}
              <PitchTools team={team} />
            </Down>
          }
          renderItem={renderRow}
        />
      ) : (
        // The list measures itself in several passes before it paints, so the next session does not wait for it.
        <Down gap="snug" style={[column.padded, styles.standIn]}>
          {lead}
        </Down>
      )}
    </PageBody>
  );
}

// It takes no taps, since the list may replace it between a press and its release.
const styles = StyleSheet.create({ standIn: { flex: 1, overflow: 'hidden', pointerEvents: 'none' } });
