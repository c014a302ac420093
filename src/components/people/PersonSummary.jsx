import { StyleSheet } from 'react-native';
import { Avatar } from '@/components/common/Avatar';
import { Hint } from '@/components/common/Field';
import { Column, layout, Row } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';

/** A person's initials and name, a `note`, and their other `answers`. Goes inside a CardRow. */
export function PersonSummary({ name, answers, note }) {
  return (
    <>
      <Avatar name={name} />
      <Column grow gap={0}>
        <Row wrap rowGap={0} style={styles.apart}>
          <Text variant="strong" style={layout.shrink}>
            {name}
          </Text>
          <Text variant="caption" tone="muted" style={layout.shrink}>
            {note}
          </Text>
        </Row>
        <Row wrap gap={12} rowGap={0}>
          {answers.map((answer, index) => (
            <Hint key={index} style={layout.shrink}>
              {answer}
            </Hint>
          ))}
        </Row>
      </Column>
    </>
  );
}

export const spokenSummary = ({ name, answers, note }) => [name, ...answers, note].join(', ');

const styles = StyleSheet.create({ apart: { justifyContent: 'space-between' } });
