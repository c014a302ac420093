import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { useTexts } from '@/hooks/useTexts';
import { useColors } from '@/theme/theme';

// Our shortest link takes 29 modules. With a quiet zone of four on each side, that is 4 in 37.
const QUIET_SHARE = 4 / 37;

/** The code, black on white in both schemes and as large as the space allows. */
export function CodePicture({ value }) {
  const { t } = useTexts();
  const { codeInk, codePaper } = useColors();
  const [side, setSide] = useState(0);
  const padding = Math.ceil(side * QUIET_SHARE);
  const measure = ({ nativeEvent: { layout } }) =>
    setSide(Math.floor(Math.min(layout.width, layout.height)));

  return (
    <View style={styles.space} onLayout={measure} testID="code-space">
      {side > 0 && (
        <View
          accessible
          role="img"
          aria-label={t('qr.picture')}
          style={[styles.paper, { padding, backgroundColor: codePaper }]}
        >
          <QRCode
            value={value}
            size={side - 2 * padding}
            color={codeInk}
            backgroundColor={codePaper}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  space: { flexGrow: 1, minHeight: 216, alignItems: 'center', justifyContent: 'center' },
  paper: { position: 'absolute', borderRadius: 20 },
});
