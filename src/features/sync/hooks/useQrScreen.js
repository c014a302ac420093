import { useKeepAwake } from 'expo-keep-awake';
import { useLocalSearchParams } from 'expo-router';
import { useEffect } from 'react';
import { hideToast, showToast } from '@/components/common/Toasts';
import { goBack, sessionRoute } from '@/config/routes';
import { useSettings } from '@/features/settings/hooks/useSettings';
import { useAction } from '@/hooks/useAction';
import { useTexts } from '@/hooks/useTexts';
import { useDevice, useRecord } from '@/providers/DeviceProvider';
import { useAsk } from '@/providers/DialogProvider';
import { shareLink } from '@/services/share';
import { appLink, pageLink } from '@/validation/links';
import { liveLink } from '../sync.rules';
import { useLiveSession } from './useLiveSession';

function stateOf({ session, server, live }) {
  if (session.status !== 'open') return 'closed';
  if (!server) return 'noServer';
  if (live.error && live.error !== 'no_server') return 'offline';
  return live.token ? 'ready' : 'loading';
}

export function useQrScreen() {
  const { t } = useTexts();
  const device = useDevice();
  const ask = useAsk();
  const { run } = useAction();
  const settings = useSettings();
  const session = useRecord('session', useLocalSearchParams().id);
  const live = useLiveSession(session, true);
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  // A toast from the screen before would cover the code.
  useEffect(hideToast, []);
  if (!session) return { missing: true };

  const server = liveLink(session)?.server ?? settings.server;
  const forApp = settings.codeKind === 'app';
  const page = pageLink(live.token, server);

  async function share() {
    const outcome = await shareLink(page);
    if (outcome === 'copied') showToast({ text: t('qr.copied') });
    if (outcome === 'unable') await ask({ icon: 'link', title: t('qr.copyByHand'), message: page });
  }

  return {
    session,
    state: stateOf({ session, server, live }),
    code: forApp ? appLink(live.token) : page,
    kind: {
      value: settings.codeKind,
      onChange: (codeKind) => device.settings.update({ codeKind }),
    },
    serverToTell: forApp && server !== settings.defaultServer ? server : null,
    share: () => run(share),
    close: () => goBack(sessionRoute(session)),
  };
}
