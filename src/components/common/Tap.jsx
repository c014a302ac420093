import { Platform, Pressable, StyleSheet } from 'react-native';

/** Everything that can be pressed. It needs a `label`, which is its name for screen readers. */
export function Tap({ label, role = 'button', disabled, onPress, style, ...props }) {
  // react-native-web answers the space bar only on buttons.
  function onKeyDown(event) {
    if (event.key !== ' ' || role === 'button' || disabled) return;
    event.preventDefault();
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      {...(Platform.OS === 'web' && { onKeyDown })}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 }, disabled: { opacity: 0.4 } });
