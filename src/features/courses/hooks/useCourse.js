import { useMemo } from 'react';
import { sessionsOf } from '@/features/sessions/sessions.rules';
import { useRecord, useRecords } from '@/providers/DeviceProvider';

/** A course, if it exists, and its sessions, newest first. */
export function useCourse(id) {
  const course = useRecord('course', id);
  const all = useRecords(({ tables }) => tables.session);
  return { course, sessions: useMemo(() => sessionsOf(all.values(), id), [all, id]) };
}
