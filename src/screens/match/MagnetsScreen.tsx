import { useFocusEffect } from '@react-navigation/native';
import { holdAwake } from '@/device/screen';
import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { ActionButton } from '@/components/kit/ActionButton';
import { Across } from '@/components/kit/Flow';
import { Page } from '@/components/kit/Page';
import { PageHeader } from '@/components/kit/PageHeader';
import { Dugout } from '@/components/magnets/Dugout';
import { MagnetPitch } from '@/components/magnets/MagnetPitch';
import { Words } from '@/components/typography/Words';
import { placedMagnets } from '@/engine/magnetFaces';
import { EMPTY_PITCH, moveMagnet, sameArrangement, takeOff } from '@/engine/magnets';
import { useRecords } from '@/store/teamRecords';
import { gaps, reach } from '@/theme/measures';
import type { TeamScreenProps } from '../common/withRecords';
import { FormationsSheet } from './FormationsSheet';
import { SaveFormationSheet } from './SaveFormationSheet';
import { useMagnetBoard } from './useMagnetBoard';

const stayAwake = (): (() => void) => holdAwake('magnets');

export function MagnetsScreen({ navigation, team }: TeamScreenProps<'Magnets'>): ReactElement {
  useFocusEffect(stayAwake);
  const { board, source, unsaved, picked, pick, putDown, edit, show, saveAs } = useMagnetBoard(team.id);
  const roster = useRecords(team.id, 'players');
  const [sheet, setSheet] = useState<'save' | 'load'>();
  const { width, height } = useWindowDimensions();
  const wide = width > height;
  const magnets = placedMagnets(board, roster);
  const inHand = magnets.find(({ id }) => id === picked);
  const empty = sameArrangement(board, EMPTY_PITCH);
  const closeSheet = (): void => setSheet(undefined);

  const hint = empty ? 'Tap a player to add them' : 'Drag or tap a magnet';
  const status = source && `${unsaved ? 'Changed' : 'Saved'}: ${source.name}`;
  const header = <PageHeader title="Magnet board" subtitle={status ?? hint} onBack={navigation.goBack} />;
  const control = { grow: true, style: styles.control };

  return (
    <Page bright bare fixed>
      <View style={[styles.filling, wide && styles.sideBySide]}>
        {!wide && header}
        <MagnetPitch
          magnets={magnets}
          picked={picked}
          onPick={pick}
          onPutDown={putDown}
          onMove={(id, to) => edit((now) => moveMagnet(now, id, to))}
        />
        <View style={wide && styles.sideline}>
          {wide && header}
          <View style={wide ? styles.filling : styles.strip}>
            {inHand && (
              <View style={styles.prompt}>
                <Words
                  as="strong"
                  centred
                  role="status"
                  numberOfLines={wide ? 4 : 2}
                  maxFontSizeMultiplier={1.3}
                >
                  {`Tap the pitch to move ${inHand.name}`}
                </Words>
              </View>
            )}
            {!inHand && <Dugout board={board} roster={roster} inRow={!wide} onChange={edit} />}
          </View>
          <Across style={styles.controls}>
            {inHand ? (
              <>
                {inHand.id !== 'ball' && (
                  <ActionButton
                    label="Take off"
                    {...control}
                    onPress={() => edit((now) => takeOff(now, inHand.id))}
                  />
                )}
                <ActionButton label="Cancel" {...control} onPress={() => pick(undefined)} />
              </>
            ) : (
              <>
                <ActionButton label="Clear" {...control} disabled={empty && !source} onPress={() => show()} />
                <ActionButton label="Load" {...control} onPress={() => setSheet('load')} />
                <ActionButton
                  label="Save"
                  weight="main"
                  {...control}
                  disabled={empty}
                  onPress={() => setSheet('save')}
                />
              </>
            )}
          </Across>
        </View>
      </View>
      {sheet === 'save' && (
        <SaveFormationSheet name={source?.name ?? ''} onSave={saveAs} onClose={closeSheet} />
      )}
      {sheet === 'load' && <FormationsSheet teamId={team.id} onLoad={show} onClose={closeSheet} />}
    </Page>
  );
}

const styles = StyleSheet.create({
  filling: { flex: 1 },
  sideBySide: { flexDirection: 'row' },
  sideline: { width: 240 },
  strip: { height: reach.pitch, marginTop: gaps.hair },
  prompt: { flex: 1, justifyContent: 'center', paddingHorizontal: gaps.tight },
  controls: { padding: gaps.tight, paddingTop: gaps.hair },
  control: { minHeight: reach.pitch, paddingHorizontal: 0 },
});
