import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { haptics } from '@/services/haptics';
import { useAction } from './useAction';

/**
 * A form whose rules live in whatever saves it. `submit(save)` calls `save(values)`, shows the
 * errors in its result beside their inputs, and any other refusal as `error`.
 */
export function useCheckedForm(defaultValues) {
  const form = useForm({ defaultValues });
  const { run, busy } = useAction();
  const [error, setError] = useState(null);

  const submit = (save) =>
    run(
      form.handleSubmit(async (values) => {
        setError(null);
        const result = await save(values);
        if (result.error === 'duplicate') haptics.warning();
        if (!result.fields) return setError(result.error);
        Object.entries(result.fields).forEach(([name, type], index) => {
          form.setError(name, { type }, { shouldFocus: index === 0 });
        });
      }),
    );

  function reset(values) {
    setError(null);
    form.reset(values);
  }

  return { ...form, isDirty: form.formState.isDirty, submit, reset, busy, error };
}
