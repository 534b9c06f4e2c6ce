import { act } from '@testing-library/react-native';
import { Animated } from 'react-native';
import { renderScreen } from '../../../jest/renderScreen';
import { pressControl } from '../../../jest/userActions';
import { Button } from '../Button';
import { Sheet } from './Sheet';

const animation = { start: jest.fn(), stop: jest.fn() };
const handlePress = jest.fn();

function ScreenWithSheet() {
  return (
    <Sheet title="Onay">
      <Button label="Kesinleştir" onPress={handlePress} />
    </Sheet>
  );
}

beforeEach(() => {
  handlePress.mockClear();
  jest.spyOn(Animated, 'timing').mockReturnValue(animation);
  renderScreen(ScreenWithSheet);
});

test('a sheet ignores a tap while it slides in', async () => {
  await pressControl('Kesinleştir');

  expect(handlePress).not.toHaveBeenCalled();
});

test('a sheet takes a tap once it has stopped', async () => {
  const [handleAnimationEnd] = animation.start.mock.lastCall;
  act(() => handleAnimationEnd());
  await pressControl('Kesinleştir');

  expect(handlePress).toHaveBeenCalledTimes(1);
});
