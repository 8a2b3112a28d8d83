import { PAGE_SIZE } from '@/domain/contract/route';
import { invalidField } from '@/domain/refusal';

const BEYOND_ALL = 2 ** 31 - 1;

export const badCursor = () => invalidField('cursor', 'This is not a cursor that the server gave out.');

/** The number below which a page starts. */
export function numberCursor(cursor: string | undefined) {
  if (cursor === undefined) return BEYOND_ALL;
  if (!/^\d{1,9}$/.test(cursor)) throw badCursor();
  return Number(cursor);
}

/** Queries ask for one row more than a page, which tells whether another follows. */
export const ROWS_TO_FETCH = PAGE_SIZE + 1;

export function toPage<Item>(rows: Item[], cursorOf: (item: Item) => string | number) {
  const items = rows.slice(0, PAGE_SIZE);
  const last = items.at(-1);
  return { items, nextCursor: last && rows.length > PAGE_SIZE ? String(cursorOf(last)) : null };
}
