import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime } from './renderApp';

/** Presses the topmost control that shows `text`, and waits out any transition. */
export async function pressText(text) {
  fireEvent.press(screen.getAllByText(text).at(-1));
  await advanceTime(1000);
}
