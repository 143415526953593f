import { render, screen } from '@testing-library/react-native';
import { BoardLegend } from '@/components/board/BoardLegend';

function legendFor(colors) {
  const items = [
    ...colors.map((color) => ({ type: 'PLAYER', color })),
    ...['PASS', 'RUN'].map((lineStyle) => ({ type: 'LINE', lineStyle })),
  ];
  render(<BoardLegend board={{ items }} />);
  return screen.getAllByText(/./, { includeHiddenElements: true }).map((words) => words.props.children);
}

test('an outfield board explains only the lines and letters it uses', () => {
  expect(legendFor(['blue', 'green'])).toEqual(['Pass or shot', 'Run', 'K keeper']);
});

test('a keeper board allows for throws, rolls and dives', () => {
  expect(legendFor(['green', 'black'])).toEqual([
    'Kick, throw or roll',
    'Run or dive',
    'K keeper',
    'C coach',
  ]);
});
