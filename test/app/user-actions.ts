import { act, fireEvent, screen } from 'expo-router/testing-library';
import { RefreshControl, type Role } from 'react-native';
import { advanceTime } from './test-phone';

export async function pressControl(role: Role, name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await pressControl('button', name);
}

export async function enterText(label: string | RegExp, text: string): Promise<void> {
  fireEvent.changeText(screen.getByLabelText(label), text);
  await advanceTime();
}

/** Pulls the list of the screen that was opened last. */
export async function pullToRefresh(): Promise<void> {
  act(() => screen.UNSAFE_getAllByType(RefreshControl).at(-1)?.props.onRefresh());
  await advanceTime();
}
