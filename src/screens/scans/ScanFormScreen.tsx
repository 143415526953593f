import { zodResolver } from '@hookform/resolvers/zod';
import Trash from '@lucide/icons/icons/trash';
import { useState, type ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { ActionButton } from '@/components/kit/ActionButton';
import { DayField } from '@/components/kit/DayField';
import { Page } from '@/components/kit/Page';
import { longDay } from '@/engine/days';
import { SCAN_TEST_IDS, SCAN_TESTS, scanValuesSchema } from '@/engine/scans/scanTests';
import { ask } from '@/store/prompts';
import { saveScan, scanOn } from '@/store/scans';
import { deleteRecord } from '@/store/teamRecords';
import type { ScanEntry } from '@/types/records';
import { FormText } from '../common/FormText';
import { useFormExit } from '../common/useFormExit';
import { useOnce } from '../common/useOnce';
import { useToday } from '../common/useToday';
import { Gone, type TeamScreenProps } from '../common/withRecords';
import { useRosterPlayer } from '../players/useRosterPlayer';

export function ScanFormScreen({ route }: TeamScreenProps<'ScanForm'>): ReactElement {
  const { teamId, playerId, date } = route.params;
  const today = useToday();
  const player = useRosterPlayer(teamId, playerId);
  const [edited] = useState(() => player && scanOn(player, date));
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(scanValuesSchema),
    defaultValues: {
      ...Object.fromEntries(SCAN_TEST_IDS.map((id) => [id, String(edited?.[id] ?? '')])),
      date: edited?.date ?? today,
      note: edited?.note ?? '',
    },
  });
  const leave = useFormExit(formState.isDirty);

  const save = useOnce(
    handleSubmit(async (values) => {
      if (player && (await saveScan(player, values, edited))) leave();
    }),
  );

  async function remove(scan: ScanEntry): Promise<void> {
    const title = `Delete the scan of ${longDay(scan.date)}?`;
    const sure = await ask({ title, yes: 'Delete scan', destructive: true });
    if (sure && (await deleteRecord(teamId, 'scans', scan))) leave();
  }

  if (!player) return <Gone what="player" />;
  return (
    <Page
      title={edited ? 'Edit scan' : 'New scan'}
      subtitle={player.name}
      footer={<ActionButton label="Save" weight="main" grow onPress={() => save()} />}
    >
      <Controller
        control={control}
        name="date"
        render={({ field: { value, onChange } }) => (
          <DayField label="Date" value={value} onChange={onChange} latest={today} />
        )}
      />
      {SCAN_TEST_IDS.map((id) => (
        <FormText
          key={id}
          control={control}
          name={id}
          label={SCAN_TESTS[id].label}
          hint={SCAN_TESTS[id].howTo}
          inputMode={SCAN_TESTS[id].rule.decimals > 0 ? 'decimal' : 'numeric'}
        />
      ))}
      <FormText control={control} name="note" label="Note (optional)" multiline />
      {edited && <ActionButton label="Delete" glyph={Trash} weight="danger" onPress={() => remove(edited)} />}
    </Page>
  );
}
