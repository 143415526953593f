import { fireEvent, render, screen } from '@testing-library/react-native';
import { CrashNet } from '@/components/kit/CrashNet';
import { Words } from '@/components/typography/Words';

test('a screen that fails to draw offers a way back', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('broken');
    return <Words>Teams</Words>;
  }
  render(
    <CrashNet>
      <Fragile />
    </CrashNet>,
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Back to teams' }));
  expect(screen.getByText('Teams')).toBeOnTheScreen();
});
