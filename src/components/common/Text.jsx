import { useEffect } from 'react';
import { Platform, Text as NativeText } from 'react-native';
import { announce } from '@/services/shell';
import { textStyles, useColors } from '@/theme/theme';
import { typeScale } from '@/theme/tokens';

/** Returns the size of `variant` in points. Browsers ignore `allowFontScaling` and scale any rem. */
function getUnscaledSize(variant) {
  const { fontSize, lineHeight } = typeScale[variant];
  return { fontSize, lineHeight };
}

/** `tone` is `muted` or one of the palette's tones. `level` makes it a heading. */
export function Text({ variant = 'body', tone, level, center, style, ...props }) {
  const colors = useColors();
  const color = tone === 'muted' ? colors.muted : (colors[tone]?.ink ?? colors.text);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[
        textStyles[variant],
        props.allowFontScaling === false && getUnscaledSize(variant),
        { color },
        center && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}

// On a phone, only View understands `aria-live`.
const LIVE_REGION = Platform.OS === 'web' ? 'aria-live' : 'accessibilityLiveRegion';

/** A string that screen readers say when it appears or changes. */
export function SpokenText({ urgent, children, ...props }) {
  useEffect(() => announce(children), [children]);
  return (
    <Text
      role={urgent ? 'alert' : 'status'}
      {...{ [LIVE_REGION]: urgent ? 'assertive' : 'polite' }}
      {...props}
    >
      {children}
    </Text>
  );
}
