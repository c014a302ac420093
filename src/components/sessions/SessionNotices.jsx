import { Banner } from '@/components/common/Banner';
import { useTexts } from '@/hooks/useTexts';

export function SessionNotices({ session, offline, waiting, lateList, onShowLate }) {
  const { t } = useTexts();
  return (
    <>
      {offline && (
        <Banner icon="wifi-off" title={t('session.offline')} message={t('session.offlineBody')} />
      )}
      {waiting && (
        <Banner icon="wifi-off" title={t('session.waiting')} message={t('session.waitingBody')} />
      )}
      {session.damaged && (
        <Banner title={t('session.damaged')} message={t('session.damagedBody')} />
      )}
      {session.followUp && <Banner tone="info" title={t('session.followUp')} />}
      {lateList && (
        <Banner
          title={t('session.late', { count: lateList.count })}
          action={{ label: t('session.showLate'), onPress: onShowLate }}
        />
      )}
    </>
  );
}
