import { screen, userEvent } from '@testing-library/react-native';

export async function pressControl(name, role = 'button') {
  await userEvent.press(await screen.findByRole(role, { name }));
}

export async function enterText(label, text) {
  await userEvent.paste(await screen.findByLabelText(label), text);
}

export async function expectText(text) {
  expect(await screen.findByText(text)).toBeOnTheScreen();
}
