import { Banner } from '@/components/common/Banner';
import { IconButton } from '@/components/common/Button';
import { EmptyState, Loading } from '@/components/common/EmptyState';
import { layout, Row } from '@/components/common/Layout';
import { Screen } from '@/components/common/Screen';
import { Text } from '@/components/common/Text';
import { Viewfinder } from '@/components/scan/Viewfinder';
import { goBack } from '@/config/routes';
import { useScanner } from '@/features/registration/hooks/useScanner';
import { useTexts } from '@/hooks/useTexts';

export default function ScanScreen() {
  const { t, explain } = useTexts();
  const { state, torch, ...scanner } = useScanner();

  const footer = state === 'ready' && (
    <>
      {scanner.wrongCode && <Banner title={explain('not_a_code')} />}
      <Row gap={12}>
        <Text tone="muted" style={layout.grow}>
          {t('scan.hint')}
        </Text>
        <IconButton
          role="switch"
          aria-checked={torch}
          icon="zap"
          kind={torch ? 'primary' : 'secondary'}
          label={t('scan.torch')}
          onPress={scanner.toggleTorch}
        />
      </Row>
    </>
  );

  const body = {
    loading: <Loading />,
    ready: <Viewfinder torch={torch} onCode={scanner.onCode} onError={scanner.onError} />,
  }[state] ?? (
    <EmptyState
      icon="camera-off"
      title={t(`scan.${state}`)}
      message={t(`scan.${state}Body`)}
      action={scanner.remedy}
    />
  );

  return (
    <Screen title={t('scan.title')} onBack={goBack} footer={footer}>
      {body}
    </Screen>
  );
}
