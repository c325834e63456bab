import { render, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';

import { TextField } from '../TextField';

test('an error replaces the hint and is announced to the screen reader', () => {
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility');
  render(<TextField label="Email" hint="No password." />);
  expect(screen.getByText('No password.')).toBeOnTheScreen();
  expect(announce).not.toHaveBeenCalled();

  screen.rerender(<TextField label="Email" hint="No password." error="Enter an address." />);
  expect(screen.queryByText('No password.')).toBeNull();
  expect(screen.getByRole('alert')).toHaveTextContent('Enter an address.');
  expect(announce).toHaveBeenCalledWith('Enter an address.');
});
