import { screen } from 'expo-router/testing-library';
import type { Role } from 'react-native';

/** Returns the label of each control that React renders or mounts during `action`: a render gives it new props. */
export async function listRenderedControls(role: Role, action: () => Promise<void>): Promise<string[]> {
  const earlierProps = new Set(screen.getAllByRole(role).map((control) => control.props));
  await action();
  return screen
    .getAllByRole(role)
    .filter((control) => !earlierProps.has(control.props))
    .map((control) => control.props.accessibilityLabel);
}
