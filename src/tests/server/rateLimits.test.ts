import { expect, it } from 'vitest';
import { expectRefusal, race, serverForFile } from './support/server';

const server = serverForFile({ rateLimits: true });

it("throttles one person's invite guesses, and not their housemate's", async () => {
  const [guesser, housemate] = [await server.person('Dev'), await server.person('Eli')];
  const guess = ({ api }) => api('acceptInvite', { body: { code: 'AAAA2222' } });
  expect(await race(Array(22).fill(guesser).map(guess))).toEqual({ invite_invalid: 20, too_often: 2 });
  await expectRefusal(guess(housemate), 'invite_invalid');
});

it('stops mailing an address that has ten unused links', async () => {
  for (let sent = 0; sent < 10; sent += 1) await server.askForMail('sam@example.com');
  await expectRefusal(server.askForMail('sam@example.com'), 'too_often');
});
