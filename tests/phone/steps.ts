import { fireEvent, screen, waitFor } from 'expo-router/testing-library';

export const patient = { timeout: 30_000 };
export const press = async (name) =>
  fireEvent.press((await screen.findAllByRole('button', { name }, patient)).at(-1));
export const closed = () =>
  waitFor(() => expect(screen.queryByTestId('sheet')).toBeNull(), patient);

export async function type(values) {
  for (const [label, value] of Object.entries(values))
    await fireEvent.changeText(await screen.findByLabelText(label, {}, patient), value);
}
