import { memo, type ReactElement } from 'react';
import { useWatch, type Control } from 'react-hook-form';
import { catalog } from '@/catalog';
import { DayField } from '@/components/kit/DayField';
import { Labelled } from '@/components/kit/Labelled';
import { Panel } from '@/components/kit/Panel';
import { PillGroup } from '@/components/kit/PillGroup';
import { Stepper } from '@/components/kit/Stepper';
import { ToggleRow } from '@/components/kit/ToggleRow';
import { planThemes, planWeeks } from '@/engine/lookup';
import { outOfSeasonNote } from '@/engine/season';
import { longSessionHint } from '@/engine/session/phrases';
import { useKeeperProgress } from '@/store/keeperProgramme';
import { weekFor } from '@/store/newSession';
import { AGE_GROUPS, ageLabel, trainsKeepers, type AgeGroup } from '@/types/ageGroup';
import { LIMITS } from '@/types/limits';
import type { GeneratorInputs, Team } from '@/types/team';
import { LiveLockNote } from '../billing/LiveLockNote';

interface Props {
  team: Team;
  control: Control<GeneratorInputs>;
  onChange: <Name extends keyof GeneratorInputs>(name: Name, value: GeneratorInputs[Name]) => void;
}

/** A memo, since the form draws its screen a second time as soon as it is ready. */
export const GeneratorFields = memo(function GeneratorFields({
  team,
  control,
  onChange,
}: Props): ReactElement {
  const { ageGroup, playerCount, minutes, date, theme, keeperBlock } = useWatch({
    control,
    compute: (inputs: GeneratorInputs) => inputs,
  });
  const weeks = planWeeks(catalog, ageGroup);
  const week = weeks[weekFor(team, ageGroup, date) - 1];
  const keepers = useKeeperProgress(team, ageGroup);

  function chooseAge(next: AgeGroup): void {
    onChange('ageGroup', next);
    if (theme && !planThemes(catalog, next).includes(theme)) onChange('theme', null);
  }

  return (
    <>
      <Labelled label="Players">
        <Panel>
          <Stepper
            unit="players"
            value={playerCount}
            range={LIMITS.players}
            onStep={(by) => onChange('playerCount', playerCount + by)}
          />
        </Panel>
      </Labelled>
      <PillGroup
        label="Duration"
        options={LIMITS.durations}
        nameOf={(duration) => `${duration} min`}
        value={minutes}
        onChange={(value) => onChange('minutes', value)}
        hint={longSessionHint(ageGroup, minutes)}
      />
      {keepers && trainsKeepers(team.ageGroup) && (
        <ToggleRow
          role="switch"
          label="Keeper block"
          hint={
            keepers.current
              ? `Step ${keepers.current.step}: ${keepers.current.title}`
              : 'Revision of the keeper programme'
          }
          value={keeperBlock}
          onChange={(value) => onChange('keeperBlock', value)}
        />
      )}
      <PillGroup
        label="Age group"
        options={AGE_GROUPS}
        nameOf={ageLabel}
        value={ageGroup}
        onChange={chooseAge}
      />
      <DayField
        label="Date"
        value={date}
        onChange={(value) => onChange('date', value)}
        hint={outOfSeasonNote(team.seasonStart, date, weeks.length) ?? undefined}
      />
      <LiveLockNote date={date} />
      <PillGroup
        label="Theme"
        options={planThemes(catalog, ageGroup)}
        value={theme ?? week?.theme}
        onChange={(value) => onChange('theme', value === week?.theme ? null : value)}
        hint={
          theme && theme !== week?.theme
            ? `Your choice. Week ${week?.weekNo} of the season plan is ${week?.theme}.`
            : `Week ${week?.weekNo} of the season plan: ${week?.focus}`
        }
      />
    </>
  );
});
