import { useLocalSearchParams } from 'expo-router';
import { useMemo, useState } from 'react';
import { goBack, routes } from '@/config/routes';
import { useCourse } from '@/features/courses/hooks/useCourse';
import { exportFile } from '@/features/export/export.rules';
import { useCourseRegulars } from '@/features/regulars/hooks/useRegulars';
import { useSettings } from '@/features/settings/hooks/useSettings';
import { useAction } from '@/hooks/useAction';
import { useNow } from '@/hooks/useNow';
import { useTexts } from '@/hooks/useTexts';
import { refuse } from '@/lib/results';
import { shareFile } from '@/services/share';
import {
  attendanceOf,
  attendanceStem,
  attendanceTable,
  periodDates,
  PERIODS,
} from '../attendance.rules';

export function useAttendance() {
  const { language } = useTexts();
  const { exportFormat } = useSettings();
  const now = useNow();
  const { run, busy } = useAction();
  const { id } = useLocalSearchParams();
  const { course, sessions } = useCourse(id);
  const { all, pending } = useCourseRegulars(id, course?.fields);
  const [chosen, setChosen] = useState({ period: PERIODS[0] });
  const { from, to } =
    chosen.period === 'custom' ? chosen : periodDates(chosen.period, sessions, now);
  const attendance = useMemo(
    () => attendanceOf(all, sessions, { from, to }, language),
    [all, sessions, from, to, language],
  );

  const bind = (name, value) => ({
    value,
    onChange: (next) => setChosen({ ...chosen, from, to, [name]: next }),
  });

  async function share() {
    const table = attendanceTable(attendance, course.fields);
    const file = await exportFile(table, attendanceStem(course, { from, to }), exportFormat);
    return shareFile(file).catch(() => refuse('share_failed'));
  }

  return {
    course,
    pending,
    attendance,
    busy,
    periods: PERIODS,
    period: bind('period', chosen.period),
    from: bind('from', from),
    to: bind('to', to),
    back: () => goBack(routes.history(id)),
    share: () => run(share),
  };
}
