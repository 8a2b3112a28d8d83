import { describe, expect, it } from 'vitest';
import { flatForEachTest } from './support/flat';
import { expectRefusal, march, race, serverForFile } from './support/server';

const server = serverForFile();
const flat = flatForEachTest(server);

const join = ({ api }, code) => api('acceptInvite', { body: { code } });
const expectTurnedAway = (call) =>
  expectRefusal(call, 'invite_invalid', { message: 'This invite is no longer valid.' });
const setRole = ({ id }, role) => flat.call('setRole', { userId: id, body: { role } });

describe('invites', () => {
  it('check 2: someone joins with a code, and both see the same members', async () => {
    const dev = await server.person('Dev');
    const { link } = await flat.call('createInvite', { body: { uses: 1 } });
    expect(await join(dev, link.toLowerCase())).toEqual({ groupId: flat.groupId });
    const { members } = await flat.call('getHousehold', {}, dev);
    expect(members.map(({ displayName }) => displayName)).toEqual(['Ana', 'Ben', 'Cai', 'Dev']);
    expect(members).toEqual((await flat.household()).members);
    expect((await dev.api('listGroups')).items).toEqual([
      { id: flat.groupId, name: 'Flat 3', role: 'member', memberCount: 4 },
    ]);
  });

  it('gives one message for unknown, revoked and expired codes', async () => {
    const [dev, revoked, old] = [await server.person('Dev'), await flat.invite(), await flat.invite()];
    await flat.call('revokeInvite', { code: revoked });
    await expectTurnedAway(join(dev, 'AAAA2222'));
    await expectTurnedAway(join(dev, revoked));
    server.goTo(march(8), '08:59');
    expect((await flat.call('listInvites')).items).toMatchObject([{ code: old }]);
    server.goTo(march(8), '09:01');
    await expectTurnedAway(join(dev, old));
    expect((await flat.call('listInvites')).items).toEqual([]);
  });

  it('lets in no more people than it has uses, and a member uses none', async () => {
    const code = await flat.invite(2);
    await join(flat.ben, code);
    const hopefuls = [];
    for (const name of ['Dev', 'Eli', 'Fay', 'Gus']) hopefuls.push(await server.person(name));
    expect(await race(hopefuls.map((hopeful) => join(hopeful, code)))).toEqual({ ok: 2, invite_invalid: 2 });
  });

  it('takes a removed member back only on a later invite, with their points', async () => {
    await (await flat.addChore()).tick(march(1), flat.ben);
    const earlier = await flat.invite(5);
    await flat.remove(flat.ben);
    await expectRefusal(flat.call('getHousehold', {}, flat.ben), 'not_found');
    expect((await flat.household()).formerMembers).toMatchObject([{ displayName: 'Ben' }]);
    await expectTurnedAway(join(flat.ben, earlier));
    await join(flat.ben, await flat.invite());
    expect(await flat.balance(flat.ben)).toBe(10);
  });
});

describe('admins', () => {
  it('the last one can neither leave nor step down until there is another', async () => {
    await expectRefusal(flat.remove(flat.ana), 'last_admin');
    await expectRefusal(setRole(flat.ana, 'member'), 'last_admin');
    await setRole(flat.ben, 'admin');
    const leaving = [flat.ana, flat.ben].map((admin) => flat.remove(admin, admin));
    expect(await race(leaving)).toEqual({ ok: 1, last_admin: 1 });
  });

  it('delete a group with all that it holds', async () => {
    const chore = await flat.addChore();
    await chore.tick(march(1));
    await chore.edit({ points: 5 });
    await flat.redeem(await flat.addReward(5));
    await flat.call('deleteGroup');
    await expectRefusal(flat.household(), 'not_found');
    expect((await flat.ben.api('listGroups')).items).toEqual([]);
  });
});
