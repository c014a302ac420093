import { Missing } from '@/components/app/Missing';
import { AttendanceChart } from '@/components/attendance/AttendanceChart';
import { AttendanceTable } from '@/components/attendance/AttendanceTable';
import { Button } from '@/components/common/Button';
import { Choice, optionsOf } from '@/components/common/Choice';
import { EmptyState, Pending } from '@/components/common/EmptyState';
import { MomentField } from '@/components/common/MomentField';
import { Pair } from '@/components/common/Pair';
import { Screen } from '@/components/common/Screen';
import { useAttendance } from '@/features/attendance/hooks/useAttendance';
import { useTexts } from '@/hooks/useTexts';

export default function AttendanceScreen() {
  const { t } = useTexts();
  const { course, attendance, pending, period, ...screen } = useAttendance();
  if (!course) return <Missing />;
  const hasDates = !pending && attendance.dates.length > 0;

  const header = (
    <>
      <Choice
        label={t('attendance.period')}
        options={optionsOf(screen.periods, t, 'attendance.periods')}
        {...period}
      />
      {period.value === 'custom' && (
        <Pair>
          <MomentField mode="date" label={t('attendance.from')} {...screen.from} />
          <MomentField mode="date" label={t('attendance.to')} {...screen.to} />
        </Pair>
      )}
      {hasDates && <AttendanceChart dates={attendance.dates} />}
    </>
  );
  const empty = <EmptyState title={t('attendance.empty')} message={t('attendance.emptyBody')} />;

  return (
    <Screen
      title={t('attendance.title')}
      subtitle={course.name}
      onBack={screen.back}
      scroll={false}
      footer={
        hasDates && (
          <Button
            kind="primary"
            icon="share"
            label={t('attendance.export')}
            busy={screen.busy}
            onPress={screen.share}
          />
        )
      }
    >
      {pending ? (
        <Pending {...pending} />
      ) : (
        <AttendanceTable attendance={attendance} header={header} empty={empty} />
      )}
    </Screen>
  );
}
