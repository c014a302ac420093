import { StyleSheet, unstable_createElement as createElement } from 'react-native-web';
import { Field, useInputStyle } from './Field';

const DomInput = (props) => createElement('input', props);

export function MomentField({ mode, label, value, onChange, error, ref }) {
  return (
    <Field label={label} error={error}>
      <DomInput
        ref={ref}
        type={mode}
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={value}
        onChange={(event) => onChange(event.target.value)}
        style={[useInputStyle(error), styles.input]}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: { boxSizing: 'border-box', width: '100%', borderStyle: 'solid', appearance: 'none' },
});
