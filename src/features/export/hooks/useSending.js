import { useStore } from 'zustand';
import { hideToast } from '@/components/common/Toasts';
import { awaitsFinalFetch, sendActions } from '@/features/sessions/sessions.rules';
import { useSettings } from '@/features/settings/hooks/useSettings';
import { useAction } from '@/hooks/useAction';
import { useTexts } from '@/hooks/useTexts';
import { useDevice } from '@/providers/DeviceProvider';
import { useAsk } from '@/providers/DialogProvider';
import { canMail, mailFile, shareFile } from '@/services/share';

const ICONS = { end: 'flag', send: 'send', sendAgain: 'repeat', sendAnyway: 'wifi-off' };

/** Which of End course, Send, Send again and Send anyway a session `offers`, and what they do. */
export function useSending({ course, session, date, ensureStarted }) {
  const { t, day } = useTexts();
  const { sender } = useDevice();
  const ask = useAsk();
  const { run } = useAction();
  const { safeMode, defaultRecipient } = useSettings();
  const busy = useStore(
    sender.state,
    ({ busyWith }) => busyWith !== null && busyWith === session?.id,
  );

  const { end, send, again } = sendActions(session ?? { status: 'open' }, safeMode);
  const waiting = Boolean(session) && awaitsFinalFetch(session) && !busy;
  const sendAnyway = send && waiting;

  /** Confirms `action`. Gives the way to deliver the file, or null. */
  async function chooseDelivery(action) {
    const recipient = course.recipient ?? defaultRecipient;
    const actions = [{ id: shareFile, label: t(`session.${action}`), kind: 'primary' }];
    if (recipient && (await canMail())) {
      const subject = t('session.subject', {
        name: (session?.course ?? course).name,
        date: day(date),
      });
      const mail = (file) =>
        mailFile(file, {
          recipient,
          subject,
          attachHint: t('session.attachHint', { file: file.name }),
        });
      actions.push({ id: mail, icon: 'mail', label: t('session.emailTo', { recipient }) });
    }
    if (action === 'send' && actions.length === 1) return shareFile;
    return ask({
      icon: ICONS[action],
      title: t(`session.${action}Title`),
      message: t(`session.${action}Body`),
      actions,
    });
  }

  async function choose(action) {
    const deliver = await chooseDelivery(action);
    const started = deliver && (await ensureStarted());
    if (!started?.ok) return started;
    hideToast();
    const result = await (action === 'end' ? sender.endAndSend : sender.send)(started.id, deliver, {
      anyway: action === 'sendAnyway',
    });
    // The banner explains this one.
    return result.error === 'rows_waiting' ? undefined : result;
  }

  return {
    busy,
    waiting,
    offers: { end, send: send && !sendAnyway, sendAgain: again && !sendAnyway, sendAnyway },
    choose: (action) => run(() => choose(action)),
  };
}
