import { expect, expectAccessible, test } from './support/fixtures';
import { press } from './support/press';

test('ten starter chores are shared evenly, in rooms that are made once', async ({ demo, openApp }) => {
  const [sam, alex] = [await demo.person('Sam'), await demo.person('Alex')];
  const group = await demo.group([sam, alex]);
  const kitchen = await group.call('POST', '/rooms', { name: 'kitchen', x: 0, y: 0, w: 8, h: 8 });
  const page = await openApp(sam);
  await expect(page.getByRole('tab', { name: 'Today' })).toBeVisible();
  await page.goto('/chore/starters');

  await page.getByRole('button', { name: 'Pick all' }).first().click();
  await page.getByRole('button', { name: 'Pick all' }).first().click();
  await expectAccessible(page);
  await press(page, 'Add 10 chores');
  await expect(page.getByText('10 chores added')).toBeVisible();

  const { chores, rooms } = await group.household();
  expect(chores.filter((chore) => chore.next.assigneeId === sam.id)).toHaveLength(5);
  expect(chores.filter((chore) => chore.next.assigneeId === alex.id)).toHaveLength(5);
  expect(new Set(chores.map((chore) => chore.next.dueDay)).size).toBeGreaterThan(4);
  expect(rooms).toHaveLength(2);
  expect(rooms.find((room) => room.id === kitchen.id)).toMatchObject({ choreCount: 6 });
  expect(rooms.find((room) => room.name === 'Bathroom')).toMatchObject({ choreCount: 4, x: 8, y: 0 });

  await page.goto('/chore/starters');
  await expect(page.getByRole('checkbox', { name: 'Vacuum' })).toBeVisible();
  await expect(page.getByRole('checkbox', { name: 'Wash the dishes' })).toBeHidden();
});
