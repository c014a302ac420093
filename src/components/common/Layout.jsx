import { StyleSheet, View } from 'react-native';

export function Column({ gap = 12, grow, style, ...props }) {
  return <View style={[{ gap }, grow && layout.grow, style]} {...props} />;
}

export function Row({ gap = 8, rowGap = gap, wrap, grow, style, ...props }) {
  return (
    <View
      style={[
        styles.row,
        { columnGap: gap, rowGap },
        wrap && styles.wrap,
        grow && layout.grow,
        style,
      ]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
});

export const layout = StyleSheet.create({
  grow: { flex: 1 },
  shrink: { flexShrink: 1, minWidth: 0, maxWidth: '100%' },
});
