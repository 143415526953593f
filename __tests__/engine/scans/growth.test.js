import * as fc from 'fast-check';
import { dayOf } from '@/engine/days';
import { alongside, growthLine } from '@/engine/scans/growth';
import { plotOf } from '@/engine/scans/plot';
import { countScansDue } from '@/engine/scans/reminder';
import { SCAN_TESTS, scanFigure } from '@/engine/scans/scanTests';
import { aScan, DAY, NOW } from '../../support/fixtures';
import { forAll } from '../../support/property';

const scanSets = fc.uniqueArray(
  fc
    .record({
      playerId: fc.constantFrom('a', 'b', 'c'),
      date: fc.nat(12).map((weeks) => dayOf(NOW + weeks * 7 * DAY)),
      sprint10m: fc.integer({ min: 100, max: 1000 }).map((hundredths) => hundredths / 100),
      juggles: fc.nat(30),
    })
    .map(aScan),
  { selector: ({ id }) => id, minLength: 4 },
);

test('case Scans: the team line goes from 2.30 to 2.25 when only the slower two are scanned again', () => {
  const scans = [
    ...[2.3, 2.4].map((sprint10m, index) =>
      aScan({ playerId: `p${index + 2}`, date: '2027-04-12', sprint10m }),
    ),
    ...[2.1, 2.2, 2.4, 2.5].map((sprint10m, index) => aScan({ playerId: `p${index}`, sprint10m })),
  ];
  const line = growthLine(scans, 'sprint10m');
  expect(line.map(({ date, value, players }) => [date, scanFigure('sprint10m', value), players])).toEqual([
    ['2027-03-01', '2.30 s', 4],
    ['2027-04-12', '2.25 s', 4],
  ]);
});

test('case Scans: after a scan on 1 March in Amsterdam the badge shows on 12 April, not on 11 April', () => {
  const dueAt = (moment) => countScansDue([aScan()], dayOf(Date.parse(moment)));
  expect(dueAt('2027-04-11T23:59:00+02:00')).toBe(0);
  expect(dueAt('2027-04-12T00:00:00+02:00')).toBe(1);
});

test('the reminder counts each player once, from their latest scan', () => {
  const scans = [
    aScan({ date: '2027-04-01' }),
    aScan(),
    aScan({ playerId: 'b' }),
    aScan({ playerId: 'b', date: '2027-01-01' }),
  ];
  expect(countScansDue(scans, '2027-04-13')).toBe(1);
});

test('a scan without a height adds no point to the height line, and zero juggles is a point', () => {
  const scans = [aScan({ heightCm: 140, juggles: 0 }), aScan({ date: '2027-04-12' })];
  expect(growthLine(scans, 'heightCm')).toEqual([{ date: '2027-03-01', value: 140, players: 1 }]);
  expect(growthLine(scans, 'juggles').map(({ value }) => value)).toEqual([0, 5]);
});

test("each team point averages every player's latest value up to its day", () => {
  forAll(scanSets, (scans) => {
    const line = growthLine(scans, 'sprint10m');
    expect(line.map(({ date }) => date)).toEqual([...new Set(scans.map(({ date }) => date))].sort());
    for (const point of line) {
      const upTo = scans.filter(({ date }) => date <= point.date);
      const latest = upTo.filter(
        (scan) => !upTo.some((it) => it.playerId === scan.playerId && it.date > scan.date),
      );
      expect(point.players).toBe(latest.length);
      expect(point.value).toBeCloseTo(latest.reduce((sum, scan) => sum + scan.sprint10m, 0) / latest.length);
    }
  });
});

test("a player's line spans the chart, and the team's beside it stays inside", () => {
  forAll(scanSets, fc.constantFrom('sprint10m', 'agility', 'juggles'), (scans, testId) => {
    const own = growthLine(
      scans.filter(({ playerId }) => playerId === 'a'),
      testId,
    );
    fc.pre(own.length >= 2);
    const points = [...own, ...alongside(growthLine(scans, testId), own)];
    const { ticks, place } = plotOf(points, SCAN_TESTS[testId].rule.decimals);
    expect([place(own[0]).x, place(own.at(-1)).x]).toEqual([0, 1]);
    expect(new Set(ticks.map((tick) => scanFigure(testId, tick))).size).toBe(3);
    for (const point of points) {
      const { y } = place(point);
      expect(Math.abs(y - 0.5)).toBeLessThan(0.5001);
      expect(ticks[0] + y * (ticks[2] - ticks[0])).toBeCloseTo(point.value);
    }
  });
});
