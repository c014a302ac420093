import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { G, Text as Label, Line, Rect, Svg } from 'react-native-svg';
import { Card } from '@/components/common/Card';
import { Hint } from '@/components/common/Field';
import { Row } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { useTexts } from '@/hooks/useTexts';
import { useColors } from '@/theme/theme';
import { typeScale } from '@/theme/tokens';

const HEIGHT = 132;
const LABEL_ROOM = 18;

export function AttendanceChart({ dates }) {
  const { t, day } = useTexts();
  const { accent, muted, outline } = useColors();
  const [width, setWidth] = useState(0);
  const most = Math.max(1, ...dates.map(({ count }) => count));
  const slot = width / dates.length;
  const bar = Math.min(slot * 0.7, 40);
  const peak = dates.find(({ count }) => count === most);
  const { fontFamily, fontSize } = typeScale.caption;
  const ends = [...new Set([dates[0].date, dates.at(-1).date])];

  return (
    <Card gap={8}>
      <Text variant="heading" level={2}>
        {t('attendance.chart')}
      </Text>
      <View
        accessible
        role="img"
        aria-label={dates.map(({ date, count }) => `${day(date, 'short')}: ${count}`).join(', ')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <Svg width={width} height={HEIGHT}>
          {dates.map((session, index) => {
            const height = (session.count / most) * (HEIGHT - LABEL_ROOM);
            const [middle, top] = [(index + 0.5) * slot, HEIGHT - height];
            return (
              <G key={session.date}>
                <Rect
                  x={middle - bar / 2}
                  y={top}
                  width={bar}
                  height={height}
                  rx={3}
                  fill={accent.hue}
                />
                {(slot >= String(most).length * 9 || session === peak) && (
                  <Label
                    x={Math.min(Math.max(middle, 10), width - 10)}
                    y={top - 5}
                    textAnchor="middle"
                    fill={muted}
                    fontFamily={fontFamily}
                    fontSize={fontSize}
                  >
                    {String(session.count)}
                  </Label>
                )}
              </G>
            );
          })}
          <Line x1={0} x2={width} y1={HEIGHT} y2={HEIGHT} stroke={outline} />
        </Svg>
      </View>
      <Row style={ends.length > 1 ? styles.ends : styles.only}>
        {ends.map((date) => (
          <Hint key={date}>{day(date, 'short')}</Hint>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  ends: { justifyContent: 'space-between' },
  only: { justifyContent: 'center' },
});
