import { expect, it } from 'vitest';
import { expectInvalid, expectRefusal, march, race, serverForFile } from './support/server';

const server = serverForFile();
const openLink = ({ token }) => server.connect()('createSession', { body: { method: 'email', token } });
const enterCode = ({ to, code }) =>
  server.connect()('createSession', { body: { method: 'code', email: to, code } });

async function guessWrongly(mail, times) {
  const code = mail.code === '00000000' ? '11111111' : '00000000';
  for (let guess = 0; guess < times; guess += 1)
    await expectRefusal(enterCode({ ...mail, code }), 'unauthenticated');
}

it('signs in once with a link, even when it is opened many times at once', async () => {
  const mail = await server.askForMail();
  expect(await race([1, 2, 3, 4].map(() => openLink(mail)))).toEqual({ ok: 1, unauthenticated: 3 });
  await expectRefusal(enterCode(mail), 'unauthenticated');
});

it('honours a link for 15 minutes', async () => {
  const [prompt, slow] = [await server.askForMail(), await server.askForMail()];
  server.goTo(march(1), '09:14:59');
  expect((await openLink(prompt)).user.email).toBe(prompt.to);
  server.goTo(march(1), '09:15:01');
  await expectRefusal(openLink(slow), 'unauthenticated');
  await expectRefusal(enterCode(slow), 'unauthenticated');
});

it('takes the code on the fifth try but not on the sixth', async () => {
  const [lucky, unlucky] = [await server.askForMail(), await server.askForMail()];
  await guessWrongly(lucky, 4);
  await guessWrongly(unlucky, 5);
  expect((await enterCode(lucky)).user.email).toBe(lucky.to);
  await expectRefusal(enterCode(unlucky), 'unauthenticated');
});

it('takes a code only with the address that it was sent to', async () => {
  const [mine, theirs] = [await server.askForMail(), await server.askForMail()];
  await expectRefusal(enterCode({ to: theirs.to, code: mine.code }), 'unauthenticated');
});

it('finds the same account however the address is typed', async () => {
  const first = await openLink(await server.askForMail('sam@example.com'));
  const second = await openLink(await server.askForMail(' Sam@Example.com '));
  expect(second.user.id).toBe(first.user.id);
  await expectInvalid(server.askForMail('sam'), 'email');
});

it('signs out one phone and leaves the other signed in', async () => {
  const signIn = async () =>
    server.connect((await openLink(await server.askForMail('kit@example.com'))).token);
  const [phone, tablet] = [await signIn(), await signIn()];
  await phone('endSession');
  await expectRefusal(phone('getMe'), 'unauthenticated');
  expect((await tablet('getMe')).email).toBe('kit@example.com');
});

it('stores neither a link token nor a session token', async () => {
  const mail = await server.askForMail();
  const { token } = await openLink(mail);
  const stored = await server.database.read(async ({ db, tables }) =>
    JSON.stringify([await db.select().from(tables.signInLinks), await db.select().from(tables.sessions)]),
  );
  expect(stored).toContain(mail.to);
  expect(stored).not.toContain(mail.token);
  expect(stored).not.toContain(token);
});
