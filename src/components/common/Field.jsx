import { useController } from 'react-hook-form';
import { TextInput, View } from 'react-native';
import { useTexts } from '@/hooks/useTexts';
import { makeStyles, textStyles, useColors } from '@/theme/theme';
import { radius, size } from '@/theme/tokens';
import { Icon } from './Icon';
import { Column, layout, Row } from './Layout';
import { SpokenText, Text } from './Text';

/** A label above a control, and its hint or `error` code below. */
export function Field({ label, note, hint, error, children }) {
  const { explain } = useTexts();
  const styles = useStyles();
  return (
    <Column gap={6}>
      <Row wrap rowGap={0} style={styles.caption}>
        <Text variant="label" style={layout.shrink}>
          {label}
        </Text>
        {note ? <Hint>{note}</Hint> : null}
      </Row>
      {children}
      {error ? (
        <SpokenText urgent variant="small" tone="danger">
          {explain(error)}
        </SpokenText>
      ) : (
        Boolean(hint) && <Hint>{hint}</Hint>
      )}
    </Column>
  );
}

export const Hint = (props) => <Text variant="small" tone="muted" {...props} />;

export function useInputStyle(error) {
  const styles = useStyles();
  return [textStyles.body, styles.input, error && styles.wrong];
}

function Input({ label, error, onChange, style, ...props }) {
  return (
    <TextInput
      aria-label={label}
      aria-invalid={Boolean(error)}
      autoCorrect={false}
      maxFontSizeMultiplier={2}
      onChangeText={onChange}
      placeholderTextColor={useColors().muted}
      style={[useInputStyle(error), style]}
      {...props}
    />
  );
}

export function TextField({ note, hint, ...input }) {
  const styles = useStyles();
  return (
    <Field label={input.label} note={note} hint={hint} error={input.error}>
      <Input style={input.multiline && styles.tall} {...input} />
    </Field>
  );
}

export function SearchField(input) {
  const { t } = useTexts();
  const styles = useStyles();
  const label = t('common.search');
  return (
    <View>
      <Input
        label={label}
        placeholder={label}
        enterKeyHint="search"
        style={styles.search}
        {...input}
      />
      <View style={styles.lens}>
        <Icon name="search" size={18} />
      </View>
    </View>
  );
}

/** Ties any of the inputs here, given `as`, to a form's value `name`. */
export function Bound({ as: Control = TextField, control, name, ...props }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return (
    <Control
      ref={ref}
      value={value}
      onChange={onChange}
      error={fieldState.error?.type}
      {...props}
    />
  );
}

const useStyles = makeStyles((colors) => ({
  caption: { justifyContent: 'space-between' },
  input: {
    minHeight: size.input,
    paddingHorizontal: 14,
    paddingVertical: 8,
    borderWidth: 1,
    borderRadius: radius.input,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    color: colors.text,
    outlineColor: colors.accent.hue,
  },
  wrong: { borderColor: colors.danger.ink },
  tall: { height: 140, textAlignVertical: 'top', paddingVertical: 12 },
  search: { paddingLeft: 42 },
  lens: {
    position: 'absolute',
    left: 14,
    top: 0,
    bottom: 0,
    justifyContent: 'center',
    pointerEvents: 'none',
  },
}));
