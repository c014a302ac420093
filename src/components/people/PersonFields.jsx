import { Fragment } from 'react';
import { Banner } from '@/components/common/Banner';
import { ChoiceField } from '@/components/common/Choice';
import { Bound } from '@/components/common/Field';
import { useTexts } from '@/hooks/useTexts';
import { inputHints } from '@/validation/inputs';

function YesOrNo({ required, value, onChange, ...field }) {
  const { t } = useTexts();
  const options = [
    { value: 'true', label: t('common.yes') },
    { value: 'false', label: t('common.no') },
  ];
  // Pressing the chosen answer again takes an optional one back.
  const choose = (next) => onChange(next === value && !required ? '' : next);
  return <ChoiceField options={options} value={value} onChange={choose} {...field} />;
}

/**
 * The inputs for a session's `fields`. Only a participant's own phone should `autofill` them.
 * `below(field)` may add something under an input.
 */
export function PersonFields({ form, fields, autofill, below, onSubmit }) {
  const { t } = useTexts();
  return fields.map((field, index) => {
    const { id, label, type, required } = field;
    const shared = {
      control: form.control,
      name: id,
      label,
      note: !required && t('common.optional'),
    };
    const next = fields[index + 1];
    return (
      <Fragment key={id}>
        {type === 'bool' ? (
          <Bound as={YesOrNo} required={required} {...shared} />
        ) : (
          <Bound
            {...shared}
            {...inputHints(field)}
            {...(!autofill && { autoComplete: 'off' })}
            aria-required={required}
            enterKeyHint={next ? 'next' : 'done'}
            onSubmitEditing={() => (next ? form.setFocus(next.id) : onSubmit())}
          />
        )}
        {below?.(field)}
      </Fragment>
    );
  });
}

/** Why a person was not saved. It goes beside the button, where it is seen. */
export function Refusal({ error }) {
  const { t, explain } = useTexts();
  return error ? (
    <Banner title={explain(error)} message={error === 'duplicate' && t('join.namesake')} />
  ) : null;
}
