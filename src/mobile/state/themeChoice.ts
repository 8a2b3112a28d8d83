import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createStoredStore } from '@/data/store';

const choiceSchema = z.enum(['light', 'dark', 'system']);

export type ThemeChoice = z.infer<typeof choiceSchema>;

export const themeChoice = createStoredStore<ThemeChoice>('theme', choiceSchema, 'system', AsyncStorage);
