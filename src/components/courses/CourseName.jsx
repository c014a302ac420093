import { Text } from '@/components/common/Text';

const SMALLER = { display: 'title', title: 'heading', heading: 'heading' };

/** A long name is set one size down, so that its words stay whole. */
export function CourseName({ name, variant, ...text }) {
  return (
    <Text variant={name.length > 16 ? SMALLER[variant] : variant} {...text}>
      {name}
    </Text>
  );
}
