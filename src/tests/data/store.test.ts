import { expect, test } from 'vitest';
import { z } from 'zod';
import { createStoredStore } from '@/data/store';

function storageWith(text: string | null) {
  return {
    getItem: async () => text,
    setItem: async (_key, value) => void (text = value),
    removeItem: async () => void (text = null),
  };
}

const open = (storage) => createStoredStore('count', z.number(), 0, storage);

test('a stored value survives a restart', async () => {
  const storage = storageWith(null);
  await open(storage).set(3);
  const reopened = open(storage);
  await reopened.ready;
  expect(reopened.get()).toBe(3);
});

test.each(['{', '{"version":1,"value":"three"}', '{"version":2,"value":3}'])(
  '%s gives the initial value',
  async (text) => {
    const store = open(storageWith(text));
    await store.ready;
    expect(store.get()).toBe(0);
  },
);

test('a value set while the saved one is being read wins', async () => {
  const store = open(storageWith('{"version":1,"value":3}'));
  await store.set(4);
  expect(store.get()).toBe(4);
});

test('a failed write is reported and does not block the next', async () => {
  const storage = storageWith(null);
  const { setItem } = storage;
  const store = open(storage);
  storage.setItem = () => Promise.reject(new Error('Disk full'));
  await expect(store.set(1)).rejects.toThrow('Disk full');
  storage.setItem = setItem;
  await store.set(2);
  expect(await storage.getItem()).toBe('{"version":1,"value":2}');
});
