import { catalog } from '@/catalog';
import { BALL_RADIUS, CANVAS, DISC_RADIUS, gap, layOutBoard } from '@/components/board/layout';
import { arrow, goalShape, visibleEnds } from '@/components/board/strokes';

const player = (x, y) => ({ type: 'PLAYER', x, y, color: 'blue', label: '1' });
const ball = (x, y) => ({ type: 'BALL', x, y, color: 'white' });
const pass = (x, y, x2, y2) => ({ type: 'LINE', x, y, x2, y2, color: 'black', lineStyle: 'PASS' });
const laidOut = (items, fields) => layOutBoard({ lengthPaces: 30, widthPaces: 20, items, ...fields });
const pointsOf = (path) =>
  [...path.matchAll(/(-?[\d.]+) (-?[\d.]+)/g)].map(([, x, y]) => ({ x: Number(x), y: Number(y) }));

test.each([
  [60, 10],
  [20, 20],
  [10, 30],
])('a field of %i by %i keeps its proportions, centred inside the margin', (lengthPaces, widthPaces) => {
  const { field } = laidOut([], { lengthPaces, widthPaces });
  expect(field.width / field.height).toBeCloseTo(lengthPaces / widthPaces);
  expect(Math.min(field.x, field.y)).toBeCloseTo(CANVAS.margin);
  expect(2 * field.x + field.width).toBeCloseTo(CANVAS.width);
  expect(2 * field.y + field.height).toBeCloseTo(CANVAS.height);
});

test('a zone is the same from either pair of corners', () => {
  const zone = (corners) => laidOut([], { zones: [corners] }).zones;
  expect(zone({ x: 0.75, y: 1, x2: 0.25, y2: 0 })).toEqual(zone({ x: 0.25, y: 0, x2: 0.75, y2: 1 }));
});

test("a player's ball lies at their feet, on the side they play it", () => {
  const { discs, balls } = laidOut([player(0.8, 0.5), ball(0.8, 0.5), pass(0.8, 0.5, 1, 0.5)]);
  expect(balls[0].y).toBeCloseTo(discs[0].at.y);
  expect(balls[0].x - discs[0].at.x).toBeGreaterThan(DISC_RADIUS);
});

test('a loose ball stays where it is put', () => {
  const [loose] = laidOut([player(0.1, 0.1), ball(0.5, 0.5)]).balls;
  expect(gap(loose, { x: CANVAS.width / 2, y: CANVAS.height / 2 })).toBeCloseTo(0);
});

describe('a pass that goes out and straight back', () => {
  const layout = laidOut([
    player(0.2, 0.5),
    player(0.8, 0.5),
    ball(0.2, 0.5),
    pass(0.2, 0.5, 0.8, 0.5),
    pass(0.8, 0.5, 0.2, 0.5),
  ]);
  const [out, back] = layout.lines.map((line) => visibleEnds(line, layout));

  test('is two lines side by side, clear of the discs', () => {
    expect(Math.abs(out[0].y - back[0].y)).toBeCloseTo(8);
    for (const end of [...out, ...back])
      for (const disc of layout.discs) expect(gap(end, disc.at)).toBeGreaterThan(DISC_RADIUS);
  });

  test('returns with its arrowhead clear of the ball', () => {
    const head = pointsOf(arrow(...back, 'PASS').head);
    expect(head).toHaveLength(3);
    for (const corner of head) expect(gap(corner, layout.balls[0])).toBeGreaterThan(BALL_RADIUS);
    expect(back[1].x).toBeGreaterThan(layout.balls[0].x);
  });
});

test('no ball in the catalogue hides the tip of an arrow', () => {
  const hidden = catalog.exercises.filter(({ board }) => {
    const layout = layOutBoard(board);
    const tips = layout.lines.map((line) => visibleEnds(line, layout)[1]);
    return tips.some((tip) => layout.balls.some((each) => gap(each, tip) < BALL_RADIUS));
  });
  expect(hidden.map(({ id }) => id)).toEqual([]);
});

test("a goal's net is outside the field, whichever post comes first", () => {
  const { field } = laidOut([]);
  const posts = [100, 140].map((y) => ({ x: field.x, y }));
  for (const [post, otherPost] of [posts, [...posts].reverse()]) {
    const [, corner, otherCorner] = pointsOf(goalShape(post, otherPost, field).frame);
    expect(Math.max(corner.x, otherCorner.x)).toBeLessThan(field.x);
  }
});
