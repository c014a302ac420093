import { StyleSheet } from 'react-native';
import { useColors } from '@/theme/theme';
import { radius } from '@/theme/tokens';
import { Button } from './Button';
import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { SpokenText, Text } from './Text';

export function Banner({ tone = 'warning', icon, title, message, action }) {
  const { tint, border } = useColors()[tone];
  return (
    <Row gap={12} style={[styles.banner, { backgroundColor: tint, borderColor: border }]}>
      <Icon name={icon ?? (tone === 'info' ? 'info' : 'alert-circle')} tone={tone} />
      <Column grow gap={4}>
        <SpokenText urgent={tone !== 'info'} variant="label" tone={tone}>
          {title}
        </SpokenText>
        {message ? <Text variant="small">{message}</Text> : null}
        {action && (
          <Row style={styles.action}>
            <Button compact {...action} />
          </Row>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { alignItems: 'flex-start', padding: 12, borderWidth: 1, borderRadius: radius.button },
  action: { marginTop: 4 },
});
