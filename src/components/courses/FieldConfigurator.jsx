import { useFieldArray, useWatch } from 'react-hook-form';
import { Button, IconButton } from '@/components/common/Button';
import { Card } from '@/components/common/Card';
import { Choice, optionsOf } from '@/components/common/Choice';
import { Bound, Hint } from '@/components/common/Field';
import { Column } from '@/components/common/Layout';
import { Toggle } from '@/components/common/Toggle';
import { useTexts } from '@/hooks/useTexts';
import { LIMITS } from '@/validation/limits';
import { FIELD_TYPES } from '@/validation/values';
import { MoveButtons } from './MoveButtons';

function FieldCard({ control, index, total, onMove, onRemove }) {
  const { t } = useTexts();
  const path = `fields.${index}`;
  const number = t('editor.fieldNumber', { number: index + 1 });
  const name = useWatch({ control, name: `${path}.label` }) || number;
  const tools = total > 1 && (
    <>
      <MoveButtons name={name} index={index} total={total} onMove={onMove} />
      <Column grow />
      <IconButton
        plain
        kind="danger"
        icon="trash-2"
        label={t('editor.removeField', { name })}
        onPress={() => onRemove(index)}
      />
    </>
  );

  return (
    <Card gap={12} footer={tools}>
      <Bound
        control={control}
        name={`${path}.label`}
        label={t('editor.fieldLabel')}
        note={number}
      />
      <Bound
        as={Choice}
        control={control}
        name={`${path}.type`}
        label={t('editor.fieldType')}
        options={optionsOf(FIELD_TYPES, t, 'editor.types')}
      />
      <Bound as={Toggle} control={control} name={`${path}.required`} label={t('editor.required')} />
    </Card>
  );
}

export function FieldConfigurator({ control, newField }) {
  const { t, explain } = useTexts();
  const { fields, append, remove, move } = useFieldArray({ control, name: 'fields' });
  return (
    <>
      {fields.map(({ id }, index) => (
        <FieldCard
          key={id}
          control={control}
          index={index}
          total={fields.length}
          onMove={move}
          onRemove={remove}
        />
      ))}
      {fields.length < LIMITS.fields ? (
        <Button icon="plus" label={t('editor.addField')} onPress={() => append(newField())} />
      ) : (
        <Hint center>{explain('too_many_fields')}</Hint>
      )}
    </>
  );
}
