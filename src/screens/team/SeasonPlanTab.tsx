import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { catalog } from '@/catalog';
import { Callout } from '@/components/kit/Callout';
import { Down } from '@/components/kit/Flow';
import { LongList } from '@/components/kit/LongList';
import { column } from '@/components/kit/PageBody';
import { ProgressTrack } from '@/components/kit/ProgressTrack';
import { WeekRow } from '@/components/team/WeekRow';
import { planWeeks } from '@/engine/lookup';
import { outOfSeasonNote, seasonOverview, seasonWeek } from '@/engine/season';
import { useRecords } from '@/store/teamRecords';
import type { Team } from '@/types/team';
import { useToday } from '../common/useToday';

export function SeasonPlanTab({ team: { id: teamId, ageGroup, seasonStart } }: { team: Team }): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const sessions = useRecords(teamId, 'sessions');
  const weeks = useMemo(
    () => seasonOverview(planWeeks(catalog, ageGroup), seasonStart, sessions),
    [ageGroup, seasonStart, sessions],
  );
  const thisWeek = seasonWeek(seasonStart, today, weeks.length);
  const note = outOfSeasonNote(seasonStart, today, weeks.length);
  const trained = weeks.filter((week) => week.done > 0).length;

  return (
    <>
      <Down style={[column.padded, { paddingBottom: 8 }]}>
        <ProgressTrack
          label={`${trained} of ${weeks.length} weeks trained`}
          steps={weeks.map((week) => week.done > 0)}
          current={thisWeek - 1}
        />
        {note ? <Callout text={note} /> : null}
      </Down>
      <LongList
        data={weeks}
        extraData={thisWeek}
        keyExtractor={(week) => `${week.weekNo}`}
        initialScrollIndex={thisWeek > 2 ? thisWeek - 2 : undefined}
        renderItem={({ item }) => {
          const current = item.weekNo === thisWeek && !note;
          const date = current ? today : item.start;
          return (
            <WeekRow
              week={item}
              current={current}
              onPlan={() => navigation.navigate('Generator', { teamId, date })}
            />
          );
        }}
      />
    </>
  );
}
