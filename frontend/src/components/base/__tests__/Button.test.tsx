import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from '../Button';

test.each([
  [{}, 1],
  [{ disabled: true }, 0],
  [{ loading: true }, 0],
])('with the props %j, a press calls onPress %i times', async (props, expectedCallCount) => {
  const onPress = jest.fn();
  render(<Button label="Subscribe" onPress={onPress} {...props} />);
  await userEvent.press(screen.getByRole('button', { name: 'Subscribe' }));
  expect(onPress).toHaveBeenCalledTimes(expectedCallCount);
});
