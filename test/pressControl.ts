import { act, fireEvent, screen } from 'expo-router/testing-library';

/** Presses a control and waits for the updates that need no timer. */
export function pressControl(role: string, name: string) {
  return act(async () => fireEvent.press(screen.getByRole(role, { name })));
}
