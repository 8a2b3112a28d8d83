import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createStoredStore } from '@/data/store';

/** The code of an invite opened before signing in. It is saved, as the emailed link may start the app afresh. */
export const pendingInvite = createStoredStore('pending-invite', z.string().nullable(), null, AsyncStorage);
