import { StyleSheet, View } from 'react-native';
import { radius } from '@/theme/tokens';
import { Card } from './Card';
import { Tap } from './Tap';

/** A card that is one line of a list. With `onPress` the whole line can be pressed. */
export function CardRow({ accent, selected, footer, children, ...tap }) {
  return (
    <Card flush accent={accent} selected={selected} footer={footer}>
      {tap.onPress ? (
        <Tap style={styles.row} {...tap}>
          {children}
        </Tap>
      ) : (
        // Focusable, so that a list which cannot be changed still scrolls by keyboard.
        <View accessible tabIndex={0} style={styles.row}>
          {children}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    paddingHorizontal: 16,
    paddingVertical: 12,
    minHeight: 64,
    borderRadius: radius.card,
    outlineOffset: -2,
  },
});
