import { EmptyState } from '@/components/common/EmptyState';
import { Screen } from '@/components/common/Screen';
import { useTexts } from '@/hooks/useTexts';
import { AppFrame } from './AppFrame';

export function Crash({ onRestart }) {
  const { t } = useTexts();
  return (
    <AppFrame>
      <Screen>
        <EmptyState
          icon="alert-triangle"
          title={t('app.crashTitle')}
          message={t('app.crashBody')}
          action={{ label: t('app.restart'), icon: 'refresh-cw', onPress: onRestart }}
        />
      </Screen>
    </AppFrame>
  );
}
