import { useWatch } from 'react-hook-form';
import { Card } from '@/components/common/Card';
import { Choice, ChoiceField, optionsOf } from '@/components/common/Choice';
import { Bound } from '@/components/common/Field';
import { MomentField } from '@/components/common/MomentField';
import { Pair } from '@/components/common/Pair';
import { useTexts } from '@/hooks/useTexts';

const WEEKDAYS = [1, 2, 3, 4, 5, 6, 7];

export function ScheduleCard({ control }) {
  const { t } = useTexts();
  const repeats = useWatch({ control, name: 'repeats' });
  return (
    <Card>
      <Bound
        as={Choice}
        control={control}
        name="repeats"
        label={t('editor.repeats')}
        options={optionsOf(['weekly', 'oneOff'], t, 'editor')}
      />
      {repeats === 'weekly' ? (
        <Bound
          key="weekday"
          as={ChoiceField}
          control={control}
          name="weekday"
          label={t('editor.weekday')}
          options={optionsOf(WEEKDAYS, t, 'weekdays')}
        />
      ) : (
        <Bound
          key="date"
          as={MomentField}
          mode="date"
          control={control}
          name="date"
          label={t('common.date')}
        />
      )}
      <Pair>
        <Bound
          as={MomentField}
          mode="time"
          control={control}
          name="startTime"
          label={t('editor.startTime')}
        />
        <Bound
          control={control}
          name="durationMin"
          label={t('editor.duration')}
          note={t('editor.minutes')}
          inputMode="numeric"
        />
      </Pair>
    </Card>
  );
}
