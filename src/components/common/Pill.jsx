import { StyleSheet, View } from 'react-native';
import { useColors } from '@/theme/theme';
import { layout, Row } from './Layout';
import { SpokenText, Text } from './Text';

export function Pill({ label, tone = 'neutral', spoken }) {
  const { hue, tint, border } = useColors()[tone];
  const Label = spoken ? SpokenText : Text;
  return (
    <Row gap={6} style={[styles.pill, { backgroundColor: tint, borderColor: border }]}>
      <View style={[styles.dot, { backgroundColor: hue }]} />
      <Label variant="caption" tone={tone} style={layout.shrink}>
        {label}
      </Label>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    borderWidth: 1,
    borderRadius: 20,
    paddingHorizontal: 10,
    paddingVertical: 3,
  },
  dot: { width: 6, height: 6, borderRadius: 3 },
});
