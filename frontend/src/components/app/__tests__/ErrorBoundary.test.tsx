import { render, screen, userEvent } from '@testing-library/react-native';
import { Text } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { ErrorBoundary } from '../ErrorBoundary';

const WINDOW_METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, right: 0, bottom: 34, left: 0 },
};

test('a render error shows a message, and Try again mounts the children again', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  let shouldThrow = true;
  function Child() {
    if (shouldThrow) throw new Error('Render failed.');
    return <Text>Home</Text>;
  }
  render(
    <SafeAreaProvider initialMetrics={WINDOW_METRICS}>
      <ErrorBoundary>
        <Child />
      </ErrorBoundary>
    </SafeAreaProvider>
  );
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();

  shouldThrow = false;
  await userEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Home')).toBeOnTheScreen();
});
