import { View } from 'react-native';
import { makeStyles } from '@/theme/theme';
import { Column, layout, Row } from './Layout';
import { Text } from './Text';

export function Section({ title, action, children }) {
  const styles = useStyles();
  return (
    <Column gap={8} {...(children && { role: 'region', 'aria-label': title })}>
      <Row wrap gap={0} style={styles.header}>
        <Row style={layout.shrink}>
          <View style={styles.dot} />
          <Text variant="label" tone="muted" level={2} style={layout.shrink}>
            {title}
          </Text>
        </Row>
        {action}
      </Row>
      {children}
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  header: { minHeight: 28, paddingLeft: 4, justifyContent: 'space-between' },
  dot: { width: 6, height: 6, borderRadius: 3, backgroundColor: colors.accent.hue },
}));
