import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { openDatabase } from '@/server/db/open';
import { makeFlat } from './support/flat';
import { march, startServer } from './support/server';

it('keeps sessions, the household and paid ticks when a SQLite file is reopened', async () => {
  const folder = await mkdtemp(join(tmpdir(), 'chore-tracker-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const start = async () => startServer(await openDatabase({ file: join(folder, 'chores.db') }));

  const first = await start();
  const flat = await makeFlat(first);
  const chore = await flat.addRotatingChore();
  const { clientId, dueDay } = await chore.tick(march(1));
  const before = await flat.household();
  await first.stop();

  const second = await start();
  onTestFinished(second.stop);
  const [api, { groupId }] = [second.connect(flat.ana.token), flat];
  expect(await api('getHousehold', { groupId })).toEqual(before);
  await api('completeTurn', { groupId, choreId: chore.id, body: { clientId, dueDay } });
  expect((await api('getStatement', { groupId, userId: flat.ana.id })).items).toHaveLength(1);
});
