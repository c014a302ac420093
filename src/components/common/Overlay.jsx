import { useEffect } from 'react';
import { AccessibilityInfo, BackHandler, StyleSheet, View } from 'react-native';

// Not a Modal: iOS drops a share sheet that is presented while a Modal is still closing.
export function Overlay({ label, onDismiss, children }) {
  useEffect(() => {
    const back = BackHandler.addEventListener('hardwareBackPress', () => {
      onDismiss();
      return true;
    });
    return () => back.remove();
  }, [onDismiss]);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(label);
  }, [label]);

  return (
    <View
      role="dialog"
      accessibilityViewIsModal
      aria-label={label}
      onAccessibilityEscape={onDismiss}
      style={StyleSheet.absoluteFill}
    >
      {children}
    </View>
  );
}
