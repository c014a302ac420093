import { Avatar } from '@/components/common/Avatar';
import { CardRow } from '@/components/common/CardRow';
import { Hint } from '@/components/common/Field';
import { Icon } from '@/components/common/Icon';
import { Column, Row } from '@/components/common/Layout';
import { Pill } from '@/components/common/Pill';
import { StatusPill } from '@/components/sessions/StatusPill';
import { useTexts } from '@/hooks/useTexts';
import { formatHours } from '@/i18n/formats';
import { CourseName } from './CourseName';

/** A course in the list. A `featured` one is the current course. */
export function CourseRow({ item: { course, count, reminders }, featured, ...row }) {
  const { t, day } = useTexts();
  const when = `${course.date ? day(course.date) : t(`weekdays.${course.weekday}`)} ${formatHours(course)}`;
  const details = [when, course.trainer].filter(Boolean).join(' · ');
  const people = count !== null && t('common.participants', { count });
  const label = [course.name, details, people, ...reminders.map((status) => t(`status.${status}`))];

  return (
    <CardRow accent={featured} label={label.filter(Boolean).join(', ')} {...row}>
      <Avatar name={course.name} tone={featured ? 'accent' : 'neutral'} size={featured ? 56 : 44} />
      <Column grow gap={6}>
        <Column gap={0}>
          <CourseName name={course.name} variant={featured ? 'title' : 'heading'} />
          <Hint>{details}</Hint>
        </Column>
        {(people || reminders.length > 0) && (
          <Row wrap gap={6}>
            {people && <Pill tone="success" label={people} />}
            {reminders.map((status) => (
              <StatusPill key={status} status={status} />
            ))}
          </Row>
        )}
      </Column>
      <Icon name="chevron-right" />
    </CardRow>
  );
}
