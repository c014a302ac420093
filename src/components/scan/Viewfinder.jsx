import { CameraView } from 'expo-camera';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';
import { useColors } from '@/theme/theme';
import { radius } from '@/theme/tokens';

const QR_ONLY = { barcodeTypes: ['qr'] };
const BRACKETS =
  'M2 22V10a8 8 0 0 1 8-8h12M78 2h12a8 8 0 0 1 8 8v12M98 78v12a8 8 0 0 1-8 8H78M22 98H10a8 8 0 0 1-8-8V78';

export function Viewfinder({ torch, onCode, onError }) {
  const { accent, codeInk } = useColors();
  return (
    <View style={[styles.frame, { backgroundColor: codeInk }]}>
      <CameraView
        facing="back"
        enableTorch={torch}
        barcodeScannerSettings={QR_ONLY}
        onBarcodeScanned={({ data }) => onCode(data)}
        onMountError={onError}
        style={StyleSheet.absoluteFill}
      />
      <View aria-hidden>
        <Svg width={232} height={232} viewBox="0 0 100 100">
          <Path
            d={BRACKETS}
            fill="none"
            stroke={accent.hue}
            strokeWidth={2}
            strokeLinecap="round"
          />
        </Svg>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    minHeight: 260,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.dialog,
  },
});
