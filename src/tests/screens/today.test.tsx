import { demo, launchApp } from './support/phone';

test('ticking a chore shows it done, offers Undo and pays on the server', async () => {
  const sam = await demo.person('Sam');
  const group = await demo.group([sam]);
  await group.chore('Dishes');
  const { screen, user, waitFor } = await launchApp(sam);

  await user.press(await screen.findByRole('checkbox', { name: 'Dishes' }));

  expect(await screen.findByRole('checkbox', { name: 'Dishes', checked: true })).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Undo Dishes' })).toBeOnTheScreen();
  await waitFor(async () => expect((await group.household()).members[0].balance).toBe(10));
});
