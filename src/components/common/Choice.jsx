import { View } from 'react-native';
import { makeStyles } from '@/theme/theme';
import { radius, size } from '@/theme/tokens';
import { Field } from './Field';
import { Tap } from './Tap';
import { Text } from './Text';

/** One of a few `options`, each `{ value, label }`, as radio buttons or as `tabs`. */
export function Choice({ label, options, value, onChange, tabs, ref }) {
  const styles = useStyles();
  return (
    <View role={tabs ? 'tablist' : 'radiogroup'} aria-label={label} style={styles.group}>
      {options.map((option, index) => {
        const chosen = option.value === value;
        return (
          <Tap
            key={option.value}
            ref={index === 0 ? ref : undefined}
            label={option.label}
            {...(tabs
              ? { role: 'tab', 'aria-selected': chosen }
              : { role: 'radio', 'aria-checked': chosen })}
            onPress={() => onChange(option.value)}
            style={[styles.option, options.length > 3 && styles.chip, chosen && styles.chosen]}
          >
            <Text variant="label" center style={chosen && styles.chosenText}>
              {option.label}
            </Text>
          </Tap>
        );
      })}
    </View>
  );
}

export function ChoiceField({ note, hint, error, ...choice }) {
  return (
    <Field label={choice.label} note={note} hint={hint} error={error}>
      <Choice {...choice} />
    </Field>
  );
}

/** Options whose labels are the texts under `prefix`. */
export const optionsOf = (values, t, prefix) =>
  values.map((value) => ({ value, label: t(`${prefix}.${value}`) }));

const useStyles = makeStyles((colors) => ({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    flexGrow: 1,
    justifyContent: 'center',
    minWidth: 76,
    maxWidth: '100%',
    minHeight: size.target,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: colors.neutral.border,
    backgroundColor: colors.raised,
  },
  chip: { flexGrow: 0, minWidth: 68 },
  chosen: { backgroundColor: colors.text, borderColor: colors.text },
  chosenText: { color: colors.surface },
}));
