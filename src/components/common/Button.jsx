import { ActivityIndicator } from 'react-native';
import { makeStyles, useColors } from '@/theme/theme';
import { radius, size } from '@/theme/tokens';
import { Icon } from './Icon';
import { layout, Row } from './Layout';
import { Tap } from './Tap';
import { Text } from './Text';

const inkOf = (colors) => ({
  primary: colors.onAccent,
  secondary: colors.text,
  quiet: colors.accent.ink,
  danger: colors.danger.ink,
  destroy: colors.onDestroy,
});

export function Button({ label, icon, kind = 'secondary', compact, grow, busy, ...props }) {
  const styles = useStyles();
  const color = inkOf(useColors())[kind];
  return (
    <Tap
      label={label}
      aria-busy={busy}
      style={[styles.button, styles[kind], compact && styles.compact, grow && styles.grow]}
      {...props}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={color} />
      ) : (
        icon && <Icon name={icon} size={18} color={color} />
      )}
      <Text variant={compact ? 'label' : 'strong'} center style={[layout.shrink, { color }]}>
        {label}
      </Text>
    </Tap>
  );
}

/** Buttons with `grow` share the width and wrap if their labels overflow, upwards with `wrapReverse`. */
export function ButtonRow({ wrapReverse, children }) {
  const styles = useStyles();
  return (
    <Row wrap style={[styles.row, wrapReverse && styles.wrapReverse]}>
      {children}
    </Row>
  );
}

export function IconButton({ icon, kind = 'secondary', plain, ...props }) {
  const styles = useStyles();
  const color = inkOf(useColors())[kind];
  return (
    <Tap style={[styles.square, !plain && styles[kind]]} {...props}>
      <Icon name={icon} color={color} />
    </Tap>
  );
}

const useStyles = makeStyles((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    maxWidth: '100%',
    minHeight: size.button,
    paddingHorizontal: 12,
    paddingVertical: 4,
    borderRadius: radius.button,
  },
  compact: { minHeight: size.target, borderRadius: radius.input },
  grow: { flexGrow: 1, minWidth: '48%' },
  row: { alignItems: 'stretch' },
  wrapReverse: { flexWrap: 'wrap-reverse' },
  square: {
    width: size.target,
    height: size.target,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.button,
  },
  primary: { backgroundColor: colors.accent.hue },
  secondary: {
    backgroundColor: colors.surface,
    borderWidth: 1,
    borderColor: colors.neutral.border,
  },
  danger: {
    backgroundColor: colors.danger.tint,
    borderWidth: 1,
    borderColor: colors.danger.border,
  },
  destroy: { backgroundColor: colors.destroy },
}));
