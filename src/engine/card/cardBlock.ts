import type { SessionBlock } from '@/types/records';
import { sizeLine } from '../paces';
import {
  gridLine,
  numbersLine,
  PHASE_NAMES,
  playOnLine,
  signedLevel,
  variantAt,
  whyLine,
} from '../session/phrases';
import type { BlockView } from '../session/views';
import { markup, remark, type Markup } from './markup';

/** One block of the training card. Its variants are one level either side of the one being played. */
export function cardBlock(view: BlockView<SessionBlock>, boardUri: string, paceMetres: number): Markup {
  const { exercise, startsAt } = view;
  const { level, minutes, notes } = view.block;
  const { keeper } = exercise;
  const variant = (at: number): string | undefined =>
    at === 0 ? 'Play it as written.' : variantAt(exercise, at);
  return markup`<section>
<table class="title"><tr>
<td><h2>${exercise.title}</h2></td>
<td class="times">${PHASE_NAMES[exercise.phase]} · ${startsAt}–${startsAt + minutes} · ${minutes} min</td>
</tr></table>
<table><tr>
<td class="board">
<img src="${boardUri}" alt="Board: ${exercise.title}">
<p class="size"><b>${gridLine(view)}</b><br>${sizeLine(exercise.board, paceMetres)}</p>
${remark('Numbers', numbersLine(view))}
<div class="boxed">${remark('Meanwhile', playOnLine(view))}</div>
</td>
<td>
<p><i>${whyLine(exercise)}</i></p>
<p>${exercise.board.instruction}</p>
${remark('Say', `“${exercise.intent}”`)}
<div class="boxed">${remark('Safety', keeper?.safety)}</div>
${remark('How to serve', keeper?.serve)}
${remark('Repetitions and rest', keeper?.reps)}
${remark('Common mistake', keeper?.mistake)}
<h3>Coaching points</h3>
<ul>${exercise.coachingPoints.map((point) => markup`<li>${point}</li>`)}</ul>
<div class="boxed">${remark(`Today, level ${signedLevel(level)}`, variantAt(exercise, level))}</div>
${remark('Easier', variant(level - 1))}
${remark('Harder', variant(level + 1))}
${remark('Notes', notes)}
</td>
</tr></table>
</section>`;
}
