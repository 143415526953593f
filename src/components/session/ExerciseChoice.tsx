import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { whyLine } from '@/engine/session/phrases';
import type { Exercise } from '@/types/catalog';
import { TrainingBoard } from '../board/TrainingBoard';
import { Across, Down } from '../kit/Flow';
import { Panel } from '../kit/Panel';
import { Tag } from '../kit/Tag';
import { useSkin } from '../typography/skin';
import { Words } from '../typography/Words';

interface Props {
  exercise: Exercise;
  /** How the squad would be split. */
  split: string;
  tags: string[];
  onPress: () => void;
}

export function ExerciseChoice({ exercise, split, tags, onPress }: Props): ReactElement {
  const { phases } = useSkin();
  return (
    <Panel edge={phases[exercise.phase]} onPress={onPress} testID="choice">
      <Across top gap="snug">
        <View style={styles.board}>
          <TrainingBoard board={exercise.board} title={exercise.title} />
        </View>
        <Down grow gap="hair">
          <Words as="strong">{exercise.title}</Words>
          <Words as="small" tone="soft">
            {whyLine(exercise)}
          </Words>
        </Down>
      </Across>
      <Words as="small">{exercise.board.instruction}</Words>
      <Across wrap>
        <Words as="smallStrong">{split}</Words>
        {tags.map((tag) => (
          <Tag key={tag} text={tag} />
        ))}
      </Across>
    </Panel>
  );
}

const styles = StyleSheet.create({ board: { width: '50%', maxWidth: 240 } });
