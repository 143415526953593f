import { ageLabel } from '@/types/ageGroup';
import type { Catalog } from '@/types/catalog';
import type { Session } from '@/types/records';
import { longDay } from '../days';
import { GOAL_STAND_IN, kitLine, packingList } from '../packing';
import { counted } from '../plural';
import { totalMinutes } from '../session/editing';
import { viewBlocks } from '../session/views';
import { cardBlock } from './cardBlock';
import { markup, remark } from './markup';
import { CARD_STYLE } from './paper';

export interface CardContent {
  /** The document's title, which a browser offers as the PDF's name. */
  title: string;
  teamName: string;
  session: Session;
  coachName?: string;
  /** Pictures are data URIs, since iOS prints no local file. */
  coachPhoto?: string;
  /** One for each block that the catalogue knows. */
  boards: readonly string[];
  paceMetres: number;
}

const BOARD_KEY =
  'Solid arrow: pass or shot. Dashed: run. Wavy: dribble. J joker, K keeper, C coach. A board shows one grid.';

export function trainingCardHtml(content: CardContent, catalog: Catalog): string {
  const { title, teamName, session, coachName, coachPhoto, boards, paceMetres } = content;
  const views = viewBlocks(session.blocks, session.playerCount, catalog);
  const kit = packingList(session.blocks, session.playerCount, catalog);
  const facts = [
    longDay(session.date),
    ageLabel(session.ageGroup),
    counted(session.playerCount, session.kind === 'KEEPER' ? 'keeper' : 'player'),
    `${totalMinutes(views.map(({ block }) => block))} min`,
  ];
  return markup`<!DOCTYPE html>
<html lang="en">
<head><meta charset="utf-8"><title>${title}</title><style>${CARD_STYLE}</style></head>
<body>
<header>
<table><tr>
<td>
<p class="team">${teamName}${session.programmeStep && ` · Keeper step ${session.programmeStep.step}`}</p>
<h1>${session.theme}</h1>
<p class="facts">${facts.join(' · ')}</p>
</td>
<td class="coach">
${coachPhoto && markup`<img src="${coachPhoto}" alt="">`}
${remark('Coach', coachName)}
${remark('Shared by', session.sharedFrom)}
</td>
</tr></table>
<div class="summary">
<p><b>Packing list:</b> ${kit.map((item) => markup`<span class="kit">${kitLine(item)}</span> `)}</p>
${kit.some(({ kind }) => kind === 'GOAL') && markup`<p class="key">${GOAL_STAND_IN}</p>`}
${remark('Notes', session.note)}
<p class="key">${BOARD_KEY}</p>
</div>
</header>
${views.map((view, index) => cardBlock(view, boards[index] ?? '', paceMetres))}
</body>
</html>`.source;
}
