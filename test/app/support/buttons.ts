import { screen, userEvent } from '@testing-library/react-native';

export function findEnabledButton(name: string | RegExp) {
  return screen.findByRole('button', { name, disabled: false });
}

export async function pressButton(name: string | RegExp): Promise<void> {
  await userEvent.press(await findEnabledButton(name));
}
