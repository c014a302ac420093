import { CardRow } from '@/components/common/CardRow';
import { useTexts } from '@/hooks/useTexts';
import { PersonSummary, spokenSummary } from './PersonSummary';

/** Someone the course knows, with `children` at the end of the line. */
export function RegularRow({ regular, describe, action, children, ...row }) {
  const { t } = useTexts();
  const count = regular.dates.size;
  const summary = {
    ...describe(regular.values, regular.name),
    note: count > 0 ? t('common.sessions', { count }) : t('regulars.imported'),
  };
  return (
    <CardRow label={[spokenSummary(summary), action].filter(Boolean).join(', ')} {...row}>
      <PersonSummary {...summary} />
      {children}
    </CardRow>
  );
}
