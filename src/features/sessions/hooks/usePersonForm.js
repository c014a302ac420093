import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState } from 'react';
import { showToast } from '@/components/common/Toasts';
import { goBack, sessionRoute } from '@/config/routes';
import { useForget } from '@/features/regulars/hooks/useForget';
import { useRegulars } from '@/features/regulars/hooks/useRegulars';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useTexts } from '@/hooks/useTexts';
import { useDevice, useRecord } from '@/providers/DeviceProvider';
import { blankValues } from '@/validation/values';
import { searchPeople } from '../people.rules';
import { useDescribe } from './useDescribe';
import { usePeople } from './usePeople';
import { useUndoable } from './useUndoable';

const MAX_SUGGESTIONS = 3;

/** Adds a person to the session `id`, or edits the one named by `person`. */
export function usePersonForm() {
  const { t } = useTexts();
  const store = useDevice().people;
  const { id, person: personId } = useLocalSearchParams();
  const session = useRecord('session', id);
  const fields = session?.fieldSnapshot;
  const { people, pending } = usePeople(session);
  const person = personId && people.find((candidate) => candidate.id === personId);
  const { all, absent } = useRegulars(session);
  const blank = blankValues(fields ?? []);
  const form = useCheckedForm({ ...blank, ...person?.values });
  const leave = useLeaveGuard(form.isDirty);
  const forget = useForget();
  const undoable = useUndoable();
  const describe = useDescribe(fields);
  const [picked, setPicked] = useState(null);
  const typedInto = fields?.find(({ type }) => type !== 'bool');

  // After a reload the person is read only once the form is on screen.
  const begin = useEffectEvent(() =>
    personId ? form.reset(person?.values) : form.setFocus(typedInto?.id ?? ''),
  );
  const isRead = !pending;
  useEffect(() => {
    if (isRead) begin();
  }, [isRead]);

  if (!session || (personId && isRead && !person)) return { missing: true };

  const back = () => goBack(sessionRoute(session));
  const saveAnd = (next) =>
    form.submit(async (values) => {
      const saved = await (person ? store.update(id, personId, values) : store.add(id, [values]));
      if (saved.ok) next();
      return saved;
    });

  function startOver() {
    showToast({ text: t('person.added') });
    form.setFocus(fields[0].id);
    form.reset(blank);
  }

  return {
    session,
    pending,
    form,
    back,
    isNew: !personId,
    save: () => saveAnd(() => leave(back)),
    saveAndAddAnother: () => saveAnd(startOver),
    remove() {
      leave(back);
      undoable(() => store.remove(id, personId), 'person.removed');
    },
    forget: () =>
      forget(
        all.find(({ rows }) => rows.some((row) => row.person === person)),
        () => leave(back),
      ),
    suggestionsFor: (field) =>
      !personId &&
      field === typedInto && {
        control: form.control,
        name: field.id,
        describe,
        suggest: (typed) =>
          typed?.trim() && typed !== picked?.values[field.id]
            ? searchPeople(absent, typed).slice(0, MAX_SUGGESTIONS)
            : [],
        onPick(regular) {
          setPicked(regular);
          for (const [name, value] of Object.entries(regular.values)) {
            if (value) form.setValue(name, value, { shouldDirty: true, shouldValidate: true });
          }
        },
      },
  };
}
