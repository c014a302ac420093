import { Row } from '@/components/common/Layout';
import { Pill } from '@/components/common/Pill';
import { useTexts } from '@/hooks/useTexts';
import { StatusPill } from './StatusPill';

export function SessionPills({ session: { status, count, number }, spoken }) {
  const { t } = useTexts();
  return (
    <Row wrap gap={6}>
      <StatusPill status={status} spoken={spoken} />
      <Pill label={t('common.participants', { count })} spoken={spoken} />
      {number > 1 && <Pill label={t('session.listNumber', { number })} />}
    </Row>
  );
}
