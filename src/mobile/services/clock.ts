import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';
import { createStoredStore } from '@/data/store';
import { instantAt } from '@/domain/days/zone';

/** Smaller differences are network delay, and not worth a write. */
const TOLERANCE_MS = 2000;

/** How far the server's clock is ahead of this phone's. */
export const clockOffset = createStoredStore('clock-offset', z.number(), 0, AsyncStorage);

export function noteServerTime(epochMs: number) {
  const offset = epochMs - Date.now();
  if (Math.abs(offset - clockOffset.get()) > TOLERANCE_MS) void clockOffset.set(offset);
}

/** The server's time as well as the phone knows it, so a wrong phone clock misdates nothing. */
export const now = () => instantAt(Date.now() + clockOffset.get());
