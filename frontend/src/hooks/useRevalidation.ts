import { useEffect } from 'react';
import { type FieldValues, type UseFormReturn, useWatch } from 'react-hook-form';

/**
 * After a submit, validates every field on each change. react-hook-form validates only the changed
 * field, which would keep an error that another field's value caused.
 */
export function useRevalidation<Values extends FieldValues, Output>({
  control,
  trigger,
  formState: { isSubmitted },
}: UseFormReturn<Values, unknown, Output>): void {
  const valuesJson = JSON.stringify(useWatch({ control }));
  useEffect(() => {
    if (isSubmitted) void trigger();
  }, [valuesJson, isSubmitted, trigger]);
}
