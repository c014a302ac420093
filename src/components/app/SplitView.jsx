import { View } from 'react-native';
import { layout } from '@/components/common/Layout';
import { makeStyles } from '@/theme/theme';
import { size } from '@/theme/tokens';

export function SplitView({ sidebar, children }) {
  const styles = useStyles();
  return (
    <View style={styles.split}>
      {sidebar && <View style={styles.sidebar}>{sidebar}</View>}
      <View style={layout.grow}>{children}</View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  split: { flex: 1, flexDirection: 'row' },
  sidebar: { width: size.sidebar, borderRightWidth: 1, borderColor: colors.hairline },
}));
