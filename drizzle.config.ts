import { defineConfig } from 'drizzle-kit';

const dialect = process.env.DIALECT === 'postgresql' ? 'postgresql' : 'sqlite';

export default defineConfig({
  dialect,
  casing: 'snake_case',
  schema: 'src/server/db/tables/forMigrations.ts',
  out: `migrations/${dialect}`,
});
