import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { goBack, goHome, routes } from '@/config/routes';
import { useAction } from '@/hooks/useAction';
import { useCheckedForm } from '@/hooks/useCheckedForm';
import { useConfirmDelete } from '@/hooks/useConfirmDelete';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useNow } from '@/hooks/useNow';
import { useTexts } from '@/hooks/useTexts';
import { dateOf } from '@/lib/time/calendar';
import { useDevice } from '@/providers/DeviceProvider';
import { blankCourse, blankField } from '../courses.rules';
import { useCourse } from './useCourse';

const toForm = (course, now) => ({
  ...course,
  repeats: course.date ? 'oneOff' : 'weekly',
  date: course.date ?? dateOf(now),
  durationMin: String(course.durationMin),
  recipient: course.recipient ?? '',
});

const fromForm = ({ repeats, date, ...course }) => ({
  ...course,
  date: repeats === 'oneOff' ? date : null,
});

/** Edits the course `id`, or makes a new one, as a `copy` of another if that is given. */
export function useCourseEditor() {
  const { t } = useTexts();
  const device = useDevice();
  const now = useNow();
  const { run } = useAction();
  const confirmDelete = useConfirmDelete();
  const params = useLocalSearchParams();
  const { course, sessions } = useCourse(params.id ?? params.copy);
  const newField = (label) => blankField(device.ids.uuid(), label);
  const [id] = useState(() => params.id ?? device.ids.uuid());
  const [initial] = useState(() =>
    toForm(course ?? blankCourse(now, newField(t('editor.firstField'))), now),
  );
  const form = useCheckedForm(initial);
  const leave = useLeaveGuard(form.isDirty);

  const saveAnd = (navigate) =>
    form.submit(async (values) => {
      const saved = await device.courses.save(id, fromForm(values));
      if (saved.ok) leave(navigate);
      return saved;
    });

  async function remove() {
    if (
      !(await confirmDelete(t('editor.deleteTitle', { name: course.name }), t('editor.deleteBody')))
    )
      return;
    leave(goHome);
    await device.courses.remove(id);
  }

  return {
    missing: Boolean(params.id) && !course,
    isNew: !params.id,
    hasOpenSession: Boolean(params.id) && sessions.some(({ status }) => status === 'open'),
    control: form.control,
    busy: form.busy,
    newField,
    back: () => goBack(),
    save: () => saveAnd(goHome),
    duplicate: () => saveAnd(() => router.replace(routes.newCourse({ copy: id }))),
    remove: () => run(remove),
  };
}
