import { View } from 'react-native';
import { makeStyles, useColors } from '@/theme/theme';
import { size } from '@/theme/tokens';
import { Hint } from './Field';
import { Icon } from './Icon';
import { layout } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

export function TickBox({ ticked }) {
  const styles = useStyles();
  const { onAccent } = useColors();
  return (
    <View style={[styles.box, ticked && styles.on]}>
      {ticked && <Icon name="check" size={18} color={onAccent} />}
    </View>
  );
}

/** A whole line that switches, or with `tick` a check box. */
export function Toggle({ label, hint, value, onChange, tick }) {
  const styles = useStyles();
  return (
    <Tap
      role={tick ? 'checkbox' : 'switch'}
      label={label}
      accessibilityHint={hint}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      {tick && <TickBox ticked={value} />}
      <View style={layout.grow}>
        <Text variant={hint ? 'strong' : 'body'}>{label}</Text>
        {hint ? <Hint>{hint}</Hint> : null}
      </View>
      {!tick && (
        <View style={[styles.track, value && styles.on]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      )}
    </Tap>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: 12, minHeight: size.target },
  box: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 8,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  track: { width: 50, padding: 3, borderRadius: 15, borderWidth: 2, borderColor: colors.outline },
  on: { backgroundColor: colors.accent.hue, borderColor: colors.accent.hue },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.outline },
  thumbOn: { alignSelf: 'flex-end', backgroundColor: colors.surface },
}));
