import { Missing } from '@/components/app/Missing';
import { Banner } from '@/components/common/Banner';
import { Button, ButtonRow } from '@/components/common/Button';
import { Choice, optionsOf } from '@/components/common/Choice';
import { EmptyState, Loading } from '@/components/common/EmptyState';
import { Column } from '@/components/common/Layout';
import { Screen } from '@/components/common/Screen';
import { SpokenText, Text } from '@/components/common/Text';
import { CourseName } from '@/components/courses/CourseName';
import { CodePicture } from '@/components/qr/CodePicture';
import { NoServer } from '@/components/registration/NoServer';
import { useQrScreen } from '@/features/sync/hooks/useQrScreen';
import { useTexts } from '@/hooks/useTexts';

export default function QrScreen() {
  const { t, explain } = useTexts();
  const { session, state, kind, serverToTell, ...screen } = useQrScreen();
  if (screen.missing) return <Missing />;
  const ready = state === 'ready';

  const body = {
    ready: <CodePicture value={screen.code} />,
    loading: <Loading />,
    noServer: <NoServer />,
    offline: <EmptyState icon="wifi-off" title={t('qr.offline')} message={t('qr.offlineBody')} />,
    closed: <EmptyState icon="slash" title={explain('closed')} message={explain('not_open')} />,
  }[state];

  const footer = (
    <ButtonRow>
      {ready && <Button grow icon="share-2" label={t('qr.shareLink')} onPress={screen.share} />}
      <Button grow icon="x" label={t('common.close')} onPress={screen.close} />
    </ButtonRow>
  );

  return (
    <Screen footer={footer}>
      {ready && (
        <Choice
          tabs
          label={t('qr.kind')}
          options={optionsOf(['app', 'page'], t, 'qr.kinds')}
          {...kind}
        />
      )}
      <Column gap={4}>
        <CourseName
          name={session.course.name}
          variant="display"
          level={1}
          center
          numberOfLines={3}
        />
        {ready && (
          <Text tone="muted" center>
            {t(`qr.hints.${kind.value}`)}
          </Text>
        )}
      </Column>
      {body}
      <SpokenText variant="title" tone="accent" center>
        {t('common.participants', { count: session.count })}
      </SpokenText>
      {ready && serverToTell && (
        <Banner tone="info" title={t('qr.ownServer', { server: serverToTell })} />
      )}
    </Screen>
  );
}
