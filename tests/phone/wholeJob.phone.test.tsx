import { renderRouter, screen } from 'expo-router/testing-library';

test('the whole job, through the real router', async () => {
  await renderRouter('./src/app');
  expect(await screen.findAllByText(/Customers|Start/)).not.toEqual([]);
});
