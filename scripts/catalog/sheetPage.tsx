import { createRoot } from 'react-dom/client';
import type { ReactElement } from 'react';
import { TrainingBoard } from '@/components/board/TrainingBoard';
import type { Exercise } from '@/types/catalog';

function Entry({ exercise }: { exercise: Exercise }): ReactElement {
  const { id, title, phase, step, grid, board, oddNumber, keeper, ageGroups } = exercise;
  return (
    <section>
      <div>
        <TrainingBoard board={board} title={title} />
      </div>
      <div>
        <h2>{title}</h2>
        <small>
          {id} · {phase} {step} · {ageGroups[0]}-{ageGroups.at(-1)} · grid {grid.min}/{grid.ideal}/{grid.max},{' '}
          {grid.playing} playing · {board.lengthPaces} x {board.widthPaces} paces
        </small>
        <p>{board.instruction}</p>
        <i>{oddNumber ?? keeper?.rotation}</i>
      </div>
    </section>
  );
}

const root = createRoot(document.body.appendChild(document.createElement('main')));

Object.assign(window, {
  showExercises: (exercises: Exercise[]): void =>
    root.render(exercises.map((exercise) => <Entry key={exercise.id} exercise={exercise} />)),
});
