import { useEffect } from 'react';
import { Text as NativeText } from 'react-native';
import { announce } from '@/services/shell';
import { textStyles, useColors } from '@/theme/theme';

/** `tone` is `muted` or one of the palette's tones. `level` makes it a heading. */
export function Text({ variant = 'body', tone, level, center, style, ...props }) {
  const colors = useColors();
  const color = tone === 'muted' ? colors.muted : (colors[tone]?.ink ?? colors.text);
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...(level && { role: 'heading', 'aria-level': level })}
      style={[textStyles[variant], { color }, center && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}

/** A string that screen readers say when it appears or changes. */
export function SpokenText({ urgent, children, ...props }) {
  useEffect(() => announce(children), [children]);
  return (
    <Text role={urgent ? 'alert' : 'status'} aria-live={urgent ? 'assertive' : 'polite'} {...props}>
      {children}
    </Text>
  );
}
