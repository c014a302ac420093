import { View } from 'react-native';
import { makeStyles } from '@/theme/theme';
import { radius } from '@/theme/tokens';
import { Column, Row } from './Layout';

/** `accent` adds the orange strip, `footer` a strip for actions. A `flush` card has no padding. */
export function Card({ accent, selected, flush, footer, gap = 16, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.card, selected && styles.selected]}>
      {accent && <View style={styles.strip} />}
      {flush ? (
        children
      ) : (
        <Column gap={gap} style={styles.padded}>
          {children}
        </Column>
      )}
      {footer && (
        <Row wrap gap={0} style={styles.footer}>
          {footer}
        </Row>
      )}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  card: {
    backgroundColor: colors.surface,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  selected: { borderColor: colors.accent.hue },
  strip: { height: 3, backgroundColor: colors.accent.hue },
  padded: { padding: 16 },
  footer: {
    backgroundColor: colors.raised,
    borderTopWidth: 1,
    borderColor: colors.hairline,
    padding: 4,
  },
}));
