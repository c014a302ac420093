import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, View } from 'react-native';
import { useColors } from '@/theme/theme';

export function Icon({ name, size = 20, tone, color }) {
  const colors = useColors();
  return (
    <Feather
      aria-hidden
      name={name}
      size={size}
      color={color ?? colors[tone]?.ink ?? colors.muted}
    />
  );
}

/** A tinted square around an icon, or around `children`. */
export function IconBox({ name, tone = 'accent', size = 56, children }) {
  const { tint, border } = useColors()[tone];
  const shape = { minWidth: size, minHeight: size, borderRadius: size * 0.3 };
  return (
    <View aria-hidden style={[styles.box, shape, { backgroundColor: tint, borderColor: border }]}>
      {children ?? <Icon name={name} size={size * 0.45} tone={tone} />}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { alignItems: 'center', justifyContent: 'center', borderWidth: 1, padding: 4 },
});
