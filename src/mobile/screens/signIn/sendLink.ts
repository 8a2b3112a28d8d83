import { Platform } from 'react-native';
import { publicApi } from '@/mobile/services/account';

/** Asks for a link that opens where it was asked for, and gives back the address it went to. */
export async function sendLink(email: string) {
  await publicApi('sendSignInLink', { body: { email, open: Platform.OS === 'web' ? 'web' : 'app' } });
  return email;
}
