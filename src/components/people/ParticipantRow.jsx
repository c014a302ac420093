import { memo, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/common/Button';
import { CardRow } from '@/components/common/CardRow';
import { Row } from '@/components/common/Layout';
import { Pill } from '@/components/common/Pill';
import { useTexts } from '@/hooks/useTexts';
import { dateOf, timeOf } from '@/lib/time/calendar';
import { PersonSummary, spokenSummary } from './PersonSummary';
import { SwipeToRemove } from './SwipeToRemove';

/** A person on a session's list. Without `actions` the list can no longer be changed. */
export const ParticipantRow = memo(function ParticipantRow({
  person,
  date,
  describe,
  hasTwin,
  actions,
}) {
  const { t, day } = useTexts();
  // A mouse that ends a swipe also clicks the row.
  const swiped = useRef(false);
  const joined = new Date(person.createdAt);
  const otherDay = dateOf(joined) === date ? '' : `${day(dateOf(joined), 'short')}, `;
  const summary = {
    ...describe(person.values),
    note: `${otherDay}${timeOf(joined)} · ${t(`person.sources.${person.source}`)}`,
  };
  const content = <PersonSummary {...summary} />;
  if (!actions) return <CardRow>{content}</CardRow>;

  const merging = hasTwin && (
    <Row grow wrap style={styles.merging}>
      <Pill tone="warning" label={t('person.twin')} />
      <Button
        compact
        kind="quiet"
        icon="git-merge"
        label={t('person.merge')}
        onPress={() => actions.merge(person)}
      />
    </Row>
  );

  return (
    <SwipeToRemove
      onRemove={() => actions.remove(person)}
      onSwiped={(open) => (swiped.current = open)}
    >
      <CardRow
        label={spokenSummary(summary)}
        onPress={() => swiped.current || actions.edit(person)}
        accessibilityActions={[{ name: 'remove', label: t('person.remove') }]}
        onAccessibilityAction={({ nativeEvent }) =>
          nativeEvent.actionName === 'remove' && actions.remove(person)
        }
        footer={merging}
      >
        {content}
      </CardRow>
    </SwipeToRemove>
  );
});

const styles = StyleSheet.create({ merging: { justifyContent: 'space-between', paddingLeft: 12 } });
