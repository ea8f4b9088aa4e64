import { fireEvent, screen } from '@testing-library/react-native';

export const COMPARE_HINT = 'Press and hold to compare';

/** Starts to wait in the same tick as the press, so that the camera's state updates cause no `act` warning. */
export async function openTryBrowsTab(expectedHint = COMPARE_HINT) {
  fireEvent.press(await screen.findByRole('tab', { name: 'Try brows' }));
  await screen.findByText(expectedHint);
}
