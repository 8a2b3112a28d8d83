import { useFormContext, useFormState, useWatch, type FieldPath } from 'react-hook-form';
import type { ChoreDraft } from '@/mobile/controllers/choreDraft';

/** The editor's values as they are typed, for the parts that depend on more than their own field. */
export function useDraft() {
  const { control, setValue, trigger } = useFormContext<ChoreDraft>();
  const { errors } = useFormState({ control });
  const draft = useWatch({ control, compute: (values: ChoreDraft) => values });

  function change(values: Partial<ChoreDraft>) {
    for (const name of Object.keys(values) as (keyof ChoreDraft)[]) {
      const value = values[name];
      if (value !== undefined) setValue(name, value, { shouldDirty: true });
    }
    // A pick can mend another field's error, but raises no new one before Save.
    void trigger(Object.keys(errors) as FieldPath<ChoreDraft>[]);
  }

  return { control, draft, errors, change };
}
