import { randomUUID } from 'node:crypto';
import axios from 'axios';

type Method = 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';

/** Calls a path under /api and returns the reply's body. A refusal throws with the server's message. */
export function apiCaller(url: string, token?: string) {
  return async (method: Method, path: string, data?: object) => {
    const reply = await axios({
      method,
      url: `${url}/api${path}`,
      data,
      headers: {
        Authorization: token && `Bearer ${token}`,
        'Content-Type': data ? 'application/json' : false,
      },
      proxy: false,
      validateStatus: null,
    });
    if (reply.status >= 400)
      throw new Error(`${method} ${path}: ${reply.status} ${JSON.stringify(reply.data)}`);
    return reply.data;
  };
}

export interface Person {
  id: string;
  name: string;
  email: string;
  token: string;
  call: ReturnType<typeof apiCaller>;
}

/** Sets a scene through a running server's public API. `readLinkToken` is that server's inbox. */
export function arrangeOn(url: string, readLinkToken: (email: string) => Promise<string>) {
  const call = apiCaller(url);

  /** Asks for a sign-in link, and returns its path in the app. */
  async function signInPath(email: string) {
    return `/auth/link?token=${await requestLinkToken(email)}`;
  }

  async function requestLinkToken(email: string) {
    await call('POST', '/auth/email', { email });
    return readLinkToken(email);
  }

  async function person(name: string, email = `${randomUUID()}@example.com`): Promise<Person> {
    const { token, user } = await call('POST', '/auth/session', {
      method: 'email',
      token: await requestLinkToken(email),
    });
    const created = { id: user.id, name, email, token, call: apiCaller(url, token) };
    await created.call('PATCH', '/me', { displayName: name });
    return created;
  }

  return { url, person, group, signInPath, readLinkToken };
}

/** A group whose first member is its admin. */
async function group([admin, ...others]: [Person, ...Person[]], { name = 'Flat 3', timezone = 'UTC' } = {}) {
  const { id } = await admin.call('POST', '/groups', { name, timezone });
  /** Calls a path under the group, as its admin unless told otherwise. */
  const call = (method: Method, path: string, data?: object, caller = admin) =>
    caller.call(method, `/groups/${id}${path}`, data);
  const household = (viewer = admin) => call('GET', '', undefined, viewer);
  const invite = async (): Promise<string> => (await call('POST', '/invites', { uses: 1 })).code;
  for (const member of others) await member.call('POST', '/invites/accept', { code: await invite() });

  return {
    id,
    call,
    household,
    invite,
    /** Daily, worth 10 points, due today and the admin's, unless `fields` say otherwise. */
    async chore(choreName: string, fields: object = {}): Promise<{ id: string }> {
      const defaults = { points: 10, rrule: 'daily', interval: 1, assigneeIds: [admin.id], rotate: false };
      const { today } = await household();
      return call('POST', '/chores', { name: choreName, startDay: today, ...defaults, ...fields });
    },
    /** Ticks off the chore's next occurrence. */
    async complete(chore: { id: string }, doer = admin) {
      const { next } = (await household()).chores.find((each) => each.id === chore.id);
      const tick = { clientId: randomUUID(), dueDay: next.dueDay };
      return { ...tick, ...(await call('POST', `/chores/${chore.id}/completions`, tick, doer)) };
    },
  };
}
