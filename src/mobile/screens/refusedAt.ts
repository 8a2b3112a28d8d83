import { invalidField, Refusal } from '@/domain/refusal';

/** For a form with one field, where whatever the server refuses belongs beside that field. */
export const refusedAt =
  (field: string) =>
  (error: unknown): never => {
    throw error instanceof Refusal ? invalidField(field, error.message) : error;
  };
