import type { pointRoutes } from '@/domain/contract/points';
import type { Handlers } from '../http/handlers';
import { recordTick } from './completing';
import { readStatement } from './queries';
import { undoCompletion, voidCompletion } from './reversing';

export const pointHandlers: Handlers<typeof pointRoutes> = {
  completeTurn: (scope, { choreId, body }) => recordTick(scope, choreId, body),
  undoCompletion: (scope, { clientId, body }) => undoCompletion(scope, clientId, body?.undoneAt),
  voidCompletion: (scope, { clientId, body }) => voidCompletion(scope, clientId, body.reason),
  getStatement: (scope, { userId, query }) => readStatement(scope, userId, query.cursor),
};
