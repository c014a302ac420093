import { Camera } from 'expo-camera';
import { router } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';
import { routes } from '@/config/routes';
import { useTexts } from '@/hooks/useTexts';
import { useAsk } from '@/providers/DialogProvider';
import { openCameraSettings, prepareScanner } from '@/services/camera';
import { onForeground } from '@/services/foreground';
import { readCode } from '@/validation/links';

const WRONG_CODE_MS = 3000;

async function startCamera() {
  if (!(await prepareScanner())) return 'insecure';
  return (await Camera.requestCameraPermissionsAsync()).granted ? 'ready' : 'denied';
}

/** `state` is `loading`, `ready`, `denied`, `insecure` or `broken`. */
export function useScanner() {
  const { t } = useTexts();
  const ask = useAsk();
  const [state, setState] = useState('loading');
  const [torch, setTorch] = useState(false);
  const [wrongCode, setWrongCode] = useState(false);
  const found = useRef(false);
  const timer = useRef(null);

  useEffect(() => {
    if (state === 'loading') startCamera().then(setState, () => setState('broken'));
    if (state !== 'denied') return undefined;
    return onForeground(async () => {
      if ((await Camera.getCameraPermissionsAsync()).granted) setState('ready');
    });
  }, [state]);

  useEffect(() => () => clearTimeout(timer.current), []);

  // The camera reports a code many times a second, and in a browser keeps its first callback.
  const onCode = useCallback((text) => {
    if (found.current) return;
    const target = readCode(text);
    if (target) {
      found.current = true;
      router.replace(routes.join(target));
    } else {
      setWrongCode(true);
      clearTimeout(timer.current);
      timer.current = setTimeout(() => setWrongCode(false), WRONG_CODE_MS);
    }
  }, []);

  const retry = () => setState('loading');

  async function openSettings() {
    if (await openCameraSettings()) return;
    const actions = [{ id: retry, label: t('common.retry'), kind: 'primary' }];
    const chosen = await ask({
      icon: 'camera',
      title: t('scan.siteTitle'),
      message: t('scan.siteBody'),
      actions,
    });
    chosen?.();
  }

  return {
    state,
    wrongCode,
    torch,
    toggleTorch: () => setTorch(!torch),
    onCode,
    onError: () => setState('broken'),
    remedy: {
      denied: { label: t('scan.openSettings'), onPress: openSettings },
      broken: { label: t('common.retry'), onPress: retry },
    }[state],
  };
}
