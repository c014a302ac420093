import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { goHome } from '@/config/routes';
import { useTexts } from '@/hooks/useTexts';

/** For an address that leads nowhere, or to something that was deleted. */
export function Missing() {
  const { t } = useTexts();
  return (
    <Screen>
      <EmptyState
        title={t('app.missing')}
        message={t('app.missingBody')}
        action={{ label: t('app.toCourses'), onPress: goHome }}
      />
    </Screen>
  );
}
