import { AccessibilityInfo, Appearance, Platform } from 'react-native';

export { reloadAppAsync as restart } from 'expo';

/** Makes the keyboard, pickers and share sheet follow the choice in Settings. */
export function applyDisplay({ appearance }) {
  Appearance.setColorScheme(appearance === 'system' ? 'unspecified' : appearance);
}

/** VoiceOver has no live regions. TalkBack reads them by itself. */
export function announce(text) {
  if (Platform.OS === 'ios') AccessibilityInfo.announceForAccessibility(text);
}

// Only a browser evicts storage, unloads a form or scrolls under a dragged row.
export function keepStorage() {}
export function holdPage() {}
export function holdScrollingWhile() {}
