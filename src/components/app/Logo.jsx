import { View } from 'react-native';
import { Path, Rect, Svg } from 'react-native-svg';
import { MARK } from '@/theme/mark';
import { useColors } from '@/theme/theme';

export function Logo() {
  const { accent, onAccent } = useColors();
  return (
    <View aria-hidden>
      <Svg width={40} height={40} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={MARK.cornerRadius} fill={accent.hue} />
        <Path
          d={MARK.path}
          fill="none"
          stroke={onAccent}
          strokeWidth={MARK.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
    </View>
  );
}
