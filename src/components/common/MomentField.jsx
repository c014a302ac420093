import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { Platform, StyleSheet } from 'react-native';
import { useTexts } from '@/hooks/useTexts';
import { dateOf, momentOf, timeOf } from '@/lib/time/calendar';
import { useColors } from '@/theme/theme';
import { size } from '@/theme/tokens';
import { Field, useInputStyle } from './Field';
import { Row } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

// A day on which no clock changes, so that every time of day exists.
const PLAIN_DAY = '2021-01-05';

/** The platform's picker for a `date` (yyyy-mm-dd) or a `time` (HH:mm). */
export function MomentField({ mode, label, value, onChange, error }) {
  const { day, language } = useTexts();
  const { accent } = useColors();
  const inputStyle = useInputStyle(error);
  const isDate = mode === 'date';
  const shown = isDate ? day(value) : value;
  const picker = {
    mode,
    value: isDate ? momentOf(value) : momentOf(PLAIN_DAY, value),
    onValueChange: (_event, moment) => onChange(isDate ? dateOf(moment) : timeOf(moment)),
  };

  return (
    <Field label={label} error={error}>
      {Platform.OS === 'android' ? (
        <Tap
          label={label}
          aria-valuetext={shown}
          onPress={() => DateTimePickerAndroid.open({ ...picker, is24Hour: true })}
          style={[inputStyle, styles.button]}
        >
          <Text>{shown}</Text>
        </Tap>
      ) : (
        <Row style={styles.inline}>
          <DateTimePicker
            {...picker}
            display="compact"
            locale={language}
            accentColor={accent.ink}
            accessibilityLabel={label}
          />
        </Row>
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  button: { justifyContent: 'center' },
  inline: { minHeight: size.input },
});
