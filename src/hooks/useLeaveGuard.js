import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useEffect, useRef } from 'react';
import { goBack } from '@/config/routes';
import { useAsk } from '@/providers/DialogProvider';
import { holdPage } from '@/services/shell';
import { useTexts } from './useTexts';

/** Asks before an `unsaved` screen is left. Gives `leave(navigate)`, which does not ask. */
export function useLeaveGuard(unsaved) {
  const { t } = useTexts();
  const ask = useAsk();
  const navigation = useNavigation();
  const leaving = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    const agreed =
      leaving.current ||
      (await ask({
        icon: 'edit-3',
        tone: 'warning',
        title: t('app.discardTitle'),
        message: t('app.discardBody'),
        actions: [{ id: 'discard', label: t('app.discard'), kind: 'destroy' }],
      }));
    if (agreed) navigation.dispatch(data.action);
  });

  useEffect(() => (unsaved ? holdPage(goBack) : undefined), [unsaved]);

  return (navigate) => {
    // A save that waited for free space may end after the user has gone elsewhere.
    if (leaving.current || !navigation.isFocused()) return;
    leaving.current = true;
    navigate();
  };
}
