import { useLocalSearchParams } from 'expo-router';
import { useEffect, useState } from 'react';
import { goBack } from '@/config/routes';
import { useSettings } from '@/features/settings/hooks/useSettings';
import { useTexts } from '@/hooks/useTexts';
import { refuse } from '@/lib/results';
import { useDevice } from '@/providers/DeviceProvider';
import { useAsk } from '@/providers/DialogProvider';
import { joinTarget } from '@/validation/links';

/** True once `server` may be contacted. Any link can name one, so this is asked here, not in Scan. */
function useConsent(server, ownServer) {
  const { t } = useTexts();
  const ask = useAsk();
  const [agreedTo, setAgreedTo] = useState(null);
  const mustAsk = Boolean(server) && server !== ownServer && server !== agreedTo;

  useEffect(() => {
    if (!mustAsk) return undefined;
    const question = new AbortController();
    ask({
      signal: question.signal,
      icon: 'globe',
      tone: 'warning',
      title: t('join.otherServer', { host: new URL(server).host }),
      message: t('join.otherServerBody'),
      actions: [{ id: 'connect', label: t('join.connect'), kind: 'primary' }],
    }).then((agreed) => {
      if (agreed) setAgreedTo(server);
      else if (!question.signal.aborted) goBack();
    });
    return () => question.abort();
  }, [ask, t, mustAsk, server]);

  return Boolean(server) && !mustAsk;
}

/** Fetches the form that the join link names. Its `answer` is undefined while that is under way. */
export function useJoinForm() {
  const { connect } = useDevice();
  const settings = useSettings();
  const target = joinTarget(useLocalSearchParams());
  const token = target?.token;
  const server = target && (target.server ?? settings.server);
  const allowed = useConsent(server, settings.server);
  const [attempt, setAttempt] = useState(0);
  const [fetched, setFetched] = useState(null);
  const request = [server, token, attempt].join();

  useEffect(() => {
    if (!allowed) return undefined;
    let wanted = true;
    connect(server)
      .form({ token })
      .then((answer) => wanted && setFetched({ request, answer }));
    return () => {
      wanted = false;
    };
  }, [connect, allowed, server, token, request]);

  const obstacle = !server && refuse(target ? 'no_server' : 'not_a_code');
  return {
    answer: obstacle || (fetched?.request === request ? fetched.answer : undefined),
    retry: () => setAttempt(attempt + 1),
    send: (submission) => connect(server).register({ token, ...submission }),
  };
}
