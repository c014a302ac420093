import { useHasLargeText } from '@/hooks/useHasLargeText';
import { IconBox } from './Icon';
import { Text } from './Text';

function initialsOf(name) {
  const words = name.split(/\s+/).map((word) => /[\p{L}\p{N}]/u.exec(word)?.[0]);
  return words.filter(Boolean).slice(0, 2).join('').toUpperCase();
}

export function Avatar({ name, tone = 'neutral', size = 40 }) {
  // It only pictures the name beside it, which needs the room when text is large.
  if (useHasLargeText()) return null;
  const initials = initialsOf(name);
  const fixed = { fontSize: Math.round(size * 0.34), lineHeight: size / 2 };
  return (
    <IconBox name="user" tone={tone} size={size}>
      {initials ? (
        <Text variant="heading" tone={tone} allowFontScaling={false} style={fixed}>
          {initials}
        </Text>
      ) : null}
    </IconBox>
  );
}
