import { demo, launchApp } from './support/phone';

test('an emailed link opens the household, and the next launch is still signed in', async () => {
  const sam = await demo.person('Sam');
  await demo.group([sam]);

  const first = await launchApp(sam);
  expect(await first.screen.findByText('Rewards')).toBeOnTheScreen();

  const second = await launchApp();
  expect(await second.screen.findByText('Rewards')).toBeOnTheScreen();
});
