import { Avatar } from '@/components/common/Avatar';
import { Hint } from '@/components/common/Field';
import { Column } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';

/** A person's initials and name, their other answers, and a `note`. Goes inside a CardRow. */
export function PersonSummary({ name, details, note }) {
  return (
    <>
      <Avatar name={name} />
      <Column grow gap={2}>
        <Text variant="strong">{name}</Text>
        {details ? <Hint>{details}</Hint> : null}
        {note ? (
          <Text variant="caption" tone="muted">
            {note}
          </Text>
        ) : null}
      </Column>
    </>
  );
}

export const spokenSummary = ({ name, details, note }) =>
  [name, details, note].filter(Boolean).join(', ');
