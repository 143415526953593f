import { useFocusEffect } from '@react-navigation/native';
import TriangleAlert from '@lucide/icons/icons/triangle-exclamation-point';
import { useCallback, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/kit/ActionButton';
import { BlankSlate } from '@/components/kit/BlankSlate';
import { Page } from '@/components/kit/Page';
import { holdAwake } from '@/device/screen';
import { openMatchClock, useMatchClocks } from '@/store/matchClock';
import { useRead } from '../common/useRead';
import type { TeamScreenProps } from '../common/withRecords';
import { WhistleFlash } from '../live/WhistleFlash';
import { MatchFace, MatchKeys } from './MatchClockParts';

const stayAwake = (): (() => void) => holdAwake('match-clock');

export function MatchClockScreen({ team }: TeamScreenProps<'MatchClock'>): ReactElement {
  useFocusEffect(stayAwake);
  const match = useMatchClocks((open) => open[team.id]);
  const { failed, retry } = useRead(useCallback(() => openMatchClock(team.id), [team.id]));

  return (
    <View style={styles.filling}>
      <Page
        bright
        fixed
        title="Match clock"
        subtitle={team.name}
        footer={match && <MatchKeys teamId={team.id} match={match} />}
      >
        {match && <MatchFace teamId={team.id} match={match} />}
        {failed && (
          <BlankSlate
            glyph={TriangleAlert}
            title="The clock could not be read"
            text="A match that is running has lost no time."
          >
            <ActionButton label="Retry" weight="main" onPress={retry} />
          </BlankSlate>
        )}
      </Page>
      <WhistleFlash />
    </View>
  );
}

const styles = StyleSheet.create({ filling: { flex: 1 } });
