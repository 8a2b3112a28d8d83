import { useAction } from '@/mobile/hooks/useAction';
import { api } from '@/mobile/services/api';
import { enterGroup } from '@/mobile/services/navigation';
import { refusedAt } from '../refusedAt';

/** Accepts an invite and opens its group. */
export function useJoin(onRefused: (message: string) => void) {
  return useAction((code: string) => api('acceptInvite', { body: { code } }).catch(refusedAt('code')), {
    onDone: ({ groupId }) => enterGroup(groupId),
    onFieldError: (_, message) => onRefused(message),
  });
}
