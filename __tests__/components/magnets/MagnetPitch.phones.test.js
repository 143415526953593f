import { fireEvent, render, screen } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { MagnetPitch } from '@/components/magnets/MagnetPitch';
import { pointOn, spotAt, turfIn } from '@/components/magnets/turf';
import { placedMagnets } from '@/engine/magnetFaces';
import { EMPTY_PITCH } from '@/engine/magnets';
import { aPlayer } from '../../support/fixtures';
import { forAll } from '../../support/property';

const roster = ['Ada', 'Ben'].map((name) => aPlayer({ id: name, name }));

function showPitch(depths, onPick) {
  const tokens = depths.map((x, index) => ({ playerId: roster[index].id, side: 'OWN', x, y: 0.5 }));
  render(<MagnetPitch magnets={placedMagnets({ ...EMPTY_PITCH, tokens }, roster)} onPick={onPick} />);
  fireEvent(screen.getByLabelText('Pitch'), 'layout', {
    nativeEvent: { layout: { width: 320, height: 360 } },
  });
}

test('in a view of any shape, every spot has room for a magnet and maps back to itself', () => {
  const [side, share] = [fc.integer({ min: 200, max: 1400 }), fc.double({ min: 0, max: 1, noNaN: true })];
  forAll(side, side, share, share, (width, height, x, y) => {
    const turf = turfIn({ width, height });
    const point = pointOn(turf, { x, y });
    expect(Math.min(point.x, point.y, width - point.x, height - point.y)).toBeGreaterThan(23.9);
    expect(spotAt(turf, point)).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
  });
});

test('our left back is at the bottom left of an upright pitch and the top left of one lying down', () => {
  const corner = { x: 0, y: 0 };
  expect(pointOn(turfIn({ width: 348, height: 498 }), corner)).toEqual({ x: 24, y: 474 });
  expect(pointOn(turfIn({ width: 498, height: 348 }), corner)).toEqual({ x: 24, y: 24 });
});

test('a tap picks a magnet up', () => {
  const onPick = jest.fn();
  showPitch([0.2, 0.8], onPick);
  fireEvent.press(screen.getByRole('button', { name: 'Ben' }));
  expect(onPick).toHaveBeenCalledWith(1);
});

test("a name that would cover another magnet's number is left off", () => {
  showPitch([0.2, 0.1]);
  const names = screen.getAllByText(/Ada|Ben/, { includeHiddenElements: true });
  expect(names.map(({ props }) => props.children)).toEqual(['Ben']);
});
