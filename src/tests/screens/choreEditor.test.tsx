import { demo, launchApp } from './support/phone';

test('the editor asks for a name, and saves a monthly chore as it was previewed', async () => {
  const sam = await demo.person('Sam');
  const group = await demo.group([sam]);
  const { screen, user } = await launchApp(sam);

  await user.press(await screen.findByText('Chores'));
  await user.press(await screen.findByRole('button', { name: 'New chore' }));
  await user.press(await screen.findByRole('button', { name: 'Save' }));
  expect(await screen.findByText('Give the chore a name.')).toBeOnTheScreen();

  await user.paste(screen.getByLabelText('Name'), ' Clean the oven ');
  for (const name of ['Monthly', 'A weekday', 'Last', 'Friday']) {
    await user.press(await screen.findByRole('radio', { name }));
  }
  expect(await screen.findByText('Every month on the last Friday')).toBeOnTheScreen();
  expect(screen.getByText('Fri 27 Mar')).toBeOnTheScreen();
  await user.press(screen.getByRole('button', { name: 'Save' }));

  expect(await screen.findByText('Due Fri 27 Mar · Anyone')).toBeOnTheScreen();
  expect((await group.household()).chores).toMatchObject([
    { name: 'Clean the oven', next: { dueDay: '2026-03-27' } },
  ]);
});
