import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTextScale } from '@/hooks/useTextScale';

/** Two inputs side by side, or one above the other when the text is large. */
export function Pair({ children }) {
  const half = { flexGrow: 1, flexShrink: 1, flexBasis: 130 * useTextScale() };
  return (
    <View style={styles.pair}>
      {Children.map(children, (child) => (
        <View style={half}>{child}</View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ pair: { flexDirection: 'row', flexWrap: 'wrap', gap: 12 } });
