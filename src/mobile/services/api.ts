import { connect } from '@/data/client';
import type { Api } from '@/domain/contract/request';
import { Refusal } from '@/domain/refusal';
import { activeGroup } from '@/mobile/state/activeGroup';
import { session, type Account } from '@/mobile/state/session';
import { noteServerTime } from './clock';
import { wipeQueryCache } from './queryCache';

/** Forgets the account on this phone, with all that was cached for it. */
export async function forgetAccount() {
  await Promise.all([session.set(null), activeGroup.set(null), wipeQueryCache()]);
}

let current: { token: string; client: Api } | undefined;

function clientFor({ serverUrl, token }: Account) {
  if (current?.token !== token) {
    const onSessionEnded = () => void (session.get()?.token === token && forgetAccount());
    current = { token, client: connect({ serverUrl, token, onServerTime: noteServerTime, onSessionEnded }) };
  }
  return current.client;
}

/** Calls the server as whoever is signed in. */
export const api: Api = async (name, input) => {
  const account = session.get();
  if (!account) throw new Refusal('unauthenticated', 'Sign in to go on.');
  return clientFor(account)(name, input);
};
