import { screen } from 'expo-router/testing-library';

/** Returns the label of each button that React renders or mounts during `action`: a render gives it new props. */
export async function listRenderedButtons(action: () => Promise<void>): Promise<string[]> {
  const earlierProps = new Set(screen.getAllByRole('button').map((button) => button.props));
  await action();
  return screen
    .getAllByRole('button')
    .filter((button) => !earlierProps.has(button.props))
    .map((button) => button.props.accessibilityLabel);
}
