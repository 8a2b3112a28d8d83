import { z } from 'zod';
import { inPackage } from './packageRoot';

const settingsSchema = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number('must be a port number').int().min(1).max(65_535).default(3000),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// address' }).optional(),
  DATA_DIR: z.string().default('data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must be a postgres:// address')
    .optional(),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// address' }).optional(),
  MAIL_FROM: z.string().default('Chore Tracker <chores@localhost>'),
  TRUST_PROXY: z.string().optional(),
  WEB_DIR: z.string().default(inPackage('dist/web')),
});

export function readSettings(env: NodeJS.ProcessEnv) {
  const given = Object.entries(env).flatMap(([name, value]) => (value?.trim() ? [[name, value.trim()]] : []));
  const { data, error } = settingsSchema.safeParse(Object.fromEntries(given));
  if (error)
    throw new Error(error.issues.map(({ path, message }) => `${path.join('.')}: ${message}`).join('; '));
  const host = ['0.0.0.0', '::'].includes(data.HOST) ? '127.0.0.1' : data.HOST;
  const ownAddress = `http://${host.includes(':') ? `[${host}]` : host}:${data.PORT}`;
  return { ...data, PUBLIC_URL: new URL(data.PUBLIC_URL ?? ownAddress).origin };
}

export type Settings = ReturnType<typeof readSettings>;
