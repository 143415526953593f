import { useFocusEffect } from '@react-navigation/native';
import ArrowLeft from '@lucide/icons/icons/arrow-left';
import Eye from '@lucide/icons/icons/eye';
import { useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { catalog } from '@/catalog';
import { BoardLegend } from '@/components/board/BoardLegend';
import { PlayersView } from '@/components/board/PlayersView';
import { ZoomableBoard } from '@/components/board/ZoomableBoard';
import { ActionButton, GlyphButton } from '@/components/kit/ActionButton';
import { Callout } from '@/components/kit/Callout';
import { Across, Down } from '@/components/kit/Flow';
import { Page } from '@/components/kit/Page';
import { KeeperNotes } from '@/components/session/KeeperNotes';
import { CurrentVariant } from '@/components/session/Variants';
import { Words } from '@/components/typography/Words';
import { holdLandscape } from '@/device/orientation';
import { findExercise } from '@/engine/lookup';
import { gaps } from '@/theme/measures';
import type { ScreenProps } from '@/types/routes';
import { Gone } from '../common/withRecords';

export function ExerciseBoardScreen({
  navigation,
  route: { params },
}: ScreenProps<'ExerciseBoard'>): ReactElement {
  useFocusEffect(holdLandscape);
  const { width, height } = useWindowDimensions();
  const [showingPlayers, setShowingPlayers] = useState(false);
  const exercise = findExercise(catalog, params.exerciseId);
  if (!exercise) return <Gone what="exercise" />;

  const { board, title, intent } = exercise;
  const wide = width > height;
  return (
    <Page bright bare fixed>
      {showingPlayers ? (
        <PlayersView intent={intent} onClose={() => setShowingPlayers(false)}>
          <ZoomableBoard board={board} title={title} plain />
        </PlayersView>
      ) : (
        <View style={[styles.halves, wide && styles.beside]}>
          <Down gap="hair" style={wide ? styles.larger : styles.upper}>
            <ZoomableBoard board={board} title={title} />
            <BoardLegend board={board} />
          </Down>
          <Down grow>
            <ScrollView tabIndex={0} contentContainerStyle={styles.text}>
              <Words as="heading" role="heading">
                {title}
              </Words>
              <CurrentVariant exercise={exercise} level={params.level} />
              <Words as="large">{board.instruction}</Words>
              <KeeperNotes exercise={exercise} />
              {params.playOn ? <Callout title="Meanwhile" text={params.playOn} /> : null}
            </ScrollView>
            <Across>
              <GlyphButton label="Back" glyph={ArrowLeft} big onPress={navigation.goBack} />
              <ActionButton
                label="Show players"
                glyph={Eye}
                weight="main"
                big
                grow
                onPress={() => setShowingPlayers(true)}
              />
            </Across>
          </Down>
        </View>
      )}
    </Page>
  );
}

const styles = StyleSheet.create({
  halves: { flex: 1, padding: gaps.tight, gap: gaps.snug },
  beside: { flexDirection: 'row' },
  larger: { flex: 1.45 },
  upper: { width: '100%', aspectRatio: 1.3, maxHeight: '55%' },
  text: { gap: gaps.tight },
});
