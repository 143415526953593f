import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import type { ReactElement } from 'react';
import { catalog } from '@/catalog';
import { Across, Down } from '@/components/kit/Flow';
import { Panel } from '@/components/kit/Panel';
import { PictureBanner } from '@/components/kit/PictureBanner';
import { Section } from '@/components/kit/Section';
import { themePicture } from '@/components/pictures';
import { SessionBanner } from '@/components/session/SessionBanner';
import { StatusTag } from '@/components/session/SessionRow';
import { Words } from '@/components/typography/Words';
import { planWeeks } from '@/engine/lookup';
import { outOfSeasonNote, seasonWeek } from '@/engine/season';
import { gaps } from '@/theme/measures';
import type { Session } from '@/types/records';
import type { Team } from '@/types/team';

interface Props {
  team: Team;
  /** The soonest saved session that is still to run. */
  session: Session | undefined;
  today: string;
}

/** The next saved session or, without one, what the season plan has for this week. */
export function NextSession({ team, session, today }: Props): ReactElement {
  const navigation = useNavigation();
  const weeks = planWeeks(catalog, team.ageGroup);
  const week = weeks[seasonWeek(team.seasonStart, today, weeks.length) - 1];
  const note = outOfSeasonNote(team.seasonStart, today, weeks.length);
  return (
    <Section title="Next session">
      {session ? (
        <Panel
          flush
          testID="session-row"
          onPress={() => navigation.navigate('Session', { teamId: team.id, sessionId: session.id })}
        >
          <SessionBanner session={session} square />
          <Across style={styles.foot}>
            <StatusTag status={session.status} />
            <Words as="small" tone="soft">
              {session.date === today
                ? 'Today. Open it to set up and start.'
                : 'Open it to look through or adjust.'}
            </Words>
          </Across>
        </Panel>
      ) : (
        <Panel flush>
          <PictureBanner picture={themePicture(week?.theme ?? '')} clear={100} square>
            <Words as="overline">{`Week ${week?.weekNo} of ${weeks.length} · not planned yet`}</Words>
            <Words as="hero">{week?.theme}</Words>
          </PictureBanner>
          <Down style={styles.foot}>
            <Words>{week?.focus}</Words>
            {note ? (
              <Words as="small" tone="caution">
                {note}
              </Words>
            ) : null}
          </Down>
        </Panel>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({ foot: { padding: gaps.snug } });
