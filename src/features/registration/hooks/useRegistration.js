import { useState } from 'react';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useDevice, useRecord } from '@/providers/DeviceProvider';
import { recall } from '@/validation/inputs';
import { blankValues, checkValues } from '@/validation/values';
import { MEMORY } from '../registration.store';

/** Fills in a fetched form's `fields` and hands them to `send`. */
export function useRegistration(fields, send) {
  const { ids, memory } = useDevice();
  const remembered = recall(useRecord('memory', MEMORY)?.answers ?? {}, fields);
  const form = useCheckedForm(remembered);
  const [prefilled, setPrefilled] = useState(Object.values(remembered).some(Boolean));
  const [remembering, setRemembering] = useState(prefilled);
  // One id until the server has answered yes, so that a retry cannot register twice.
  const [submissionId, setSubmissionId] = useState(ids.uuid);
  const [registered, setRegistered] = useState(false);
  const closed = form.error === 'closed';
  useLeaveGuard(form.isDirty && !registered && !closed);

  async function register(typed) {
    const checked = checkValues(fields, typed);
    const result = checked.ok ? await send({ values: checked.values, submissionId }) : checked;
    if (!result.ok) return result;
    setRegistered(true);
    if (remembering) memory.keep(fields, checked.values);
    else if (prefilled) memory.forget();
    return result;
  }

  function startBlank() {
    form.reset(blankValues(fields));
    setSubmissionId(ids.uuid());
    setPrefilled(false);
    setRemembering(false);
    setRegistered(false);
  }

  return {
    form,
    closed,
    registered,
    remember: { value: remembering, onChange: setRemembering },
    submit: () => form.submit(register),
    registerAnother: startBlank,
    forgetMe: prefilled && (() => memory.forget().then(startBlank)),
  };
}
