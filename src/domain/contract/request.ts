import { contract, type CallInput, type Reply, type RouteName } from '.';
import { PATH_PARAM } from './route';

/** Calls a route by its name in the contract. */
export type Api = <Name extends RouteName>(name: Name, input: CallInput<Name>) => Promise<Reply<Name>>;

type LooseInput = { body?: unknown; query?: Record<string, unknown> } & Record<string, unknown>;

export function toHttpRequest<Name extends RouteName>(name: Name, input: CallInput<Name>) {
  const { body, query = {}, ...params } = input as LooseInput;
  const { method, path } = contract[name];
  const filled = path.replace(PATH_PARAM, (_, param: string) => encodeURIComponent(String(params[param])));
  const search = Object.entries(query)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => `${key}=${encodeURIComponent(String(value))}`)
    .join('&');
  return { method, url: `/api${filled}${search && `?${search}`}`, body };
}
