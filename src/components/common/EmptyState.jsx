import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Circle, Path, Rect, Svg } from 'react-native-svg';
import { useTexts } from '@/hooks/useTexts';
import { useColors } from '@/theme/theme';
import { Button } from './Button';
import { IconBox } from './Icon';
import { Column } from './Layout';
import { SpokenText, Text } from './Text';

function Clipboard() {
  const { accent, neutral, surface } = useColors();
  const line = { strokeWidth: 3, strokeLinecap: 'round', strokeLinejoin: 'round', fill: 'none' };
  return (
    <View aria-hidden>
      <Svg width={104} height={104} viewBox="0 0 104 104">
        <Circle cx={52} cy={52} r={50} fill={accent.tint} />
        <Rect
          x={26}
          y={21}
          width={52}
          height={66}
          rx={9}
          fill={surface}
          stroke={neutral.border}
          strokeWidth={2}
        />
        <Rect x={40} y={15} width={24} height={11} rx={4} fill={accent.hue} />
        <Path d="M35 42l3 3 5-6" stroke={accent.hue} {...line} />
        <Path d="M50 42h19M50 57h19M50 72h12M37 57h4M37 72h4" stroke={neutral.border} {...line} />
      </Svg>
    </View>
  );
}

/** Fills a screen with nothing to list. With an `icon` it reports an outcome, which is spoken. */
export function EmptyState({ icon, tone = 'warning', title, message, action }) {
  const Title = icon ? SpokenText : Text;
  return (
    <Column gap={16} style={styles.centered}>
      {icon ? <IconBox name={icon} tone={tone} size={72} /> : <Clipboard />}
      <Column gap={4} style={styles.words}>
        <Title variant="title" center>
          {title}
        </Title>
        <Text tone="muted" center>
          {message}
        </Text>
      </Column>
      {action && (
        <View style={styles.action}>
          <Button kind="primary" {...action} />
        </View>
      )}
    </Column>
  );
}

export function Loading() {
  const { t } = useTexts();
  return (
    <View style={styles.centered}>
      <ActivityIndicator
        size="large"
        color={useColors().accent.hue}
        aria-label={t('common.loading')}
      />
    </View>
  );
}

/** Stands in for people that are being read, or that could not be. */
export function Pending({ error, retry }) {
  const { t, explain } = useTexts();
  if (!error) return <Loading />;
  return (
    <EmptyState
      icon="alert-triangle"
      title={t('app.cannotOpen')}
      message={explain(error)}
      action={{ label: t('common.retry'), onPress: retry }}
    />
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingVertical: 16 },
  words: { width: '100%', maxWidth: 360 },
  action: { minWidth: 220, maxWidth: '100%' },
});
