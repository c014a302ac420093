import { CardRow } from '@/components/common/CardRow';
import { Icon } from '@/components/common/Icon';
import { Column } from '@/components/common/Layout';
import { Text } from '@/components/common/Text';
import { useTexts } from '@/hooks/useTexts';
import { SessionPills } from './SessionPills';

export function HistoryRow({ session, onPress }) {
  const { t, day } = useTexts();
  const { date, status, count, number } = session;
  const label = [day(date), t(`status.${status}`), t('common.participants', { count })];
  if (number > 1) label.push(t('session.listNumber', { number }));
  return (
    <CardRow label={label.join(', ')} onPress={onPress}>
      <Column grow gap={6}>
        <Text variant="heading">{day(date)}</Text>
        <SessionPills session={session} />
      </Column>
      <Icon name="chevron-right" />
    </CardRow>
  );
}
