import { Avatar } from '@/components/common/Avatar';
import { Card } from '@/components/common/Card';
import { Hint } from '@/components/common/Field';
import { Column, Row } from '@/components/common/Layout';
import { CourseName } from '@/components/courses/CourseName';
import { useTexts } from '@/hooks/useTexts';
import { formatHours } from '@/i18n/formats';

/** Which course, and when. */
export function CourseHeading({ course, date, footer, children }) {
  const { day } = useTexts();
  return (
    <Card accent gap={12} footer={footer}>
      <Row gap={12}>
        <Avatar name={course.name} tone="accent" size={56} />
        <Column grow gap={0}>
          <CourseName name={course.name} variant="title" level={2} />
          <Hint>{day(date, 'long')}</Hint>
          <Hint>{[formatHours(course), course.trainer].filter(Boolean).join(' · ')}</Hint>
        </Column>
      </Row>
      {children}
    </Card>
  );
}
