import Feather from '@expo/vector-icons/Feather';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useColors } from '@/theme/theme';

// Feather has no QR code; this one follows its grid and stroke.
const QR_CODE = 'M3 3h7v7H3zM14 3h7v7h-7zM3 14h7v7H3zM14 14h3v3h4v4h-3M21 14h0M14 18v3';

export function Icon({ name, size = 20, tone, color }) {
  const colors = useColors();
  const ink = color ?? colors[tone]?.ink ?? colors.muted;
  if (name !== 'qr-code') return <Feather aria-hidden name={name} size={size} color={ink} />;
  return (
    <Svg aria-hidden width={size} height={size} viewBox="0 0 24 24">
      <Path
        d={QR_CODE}
        fill="none"
        stroke={ink}
        strokeWidth={2}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </Svg>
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
