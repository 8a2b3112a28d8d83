import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createStoredStore } from '@/data/store';

export const activeGroup = createStoredStore('active-group', z.string().nullable(), null, AsyncStorage);
