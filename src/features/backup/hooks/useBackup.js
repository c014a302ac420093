import { useState } from 'react';
import { showToast } from '@/components/common/Toasts';
import { useAction } from '@/hooks/useAction';
import { useTexts } from '@/hooks/useTexts';
import { dateOf } from '@/lib/time/calendar';
import { useDevice } from '@/providers/DeviceProvider';
import { useAsk } from '@/providers/DialogProvider';
import { pickTextFile } from '@/services/pickFile';
import { shareFile } from '@/services/share';
import { LIMITS } from '@/validation/limits';
import { readBackup } from '../backup.rules';

const peopleIn = (lists) => lists.reduce((sum, list) => sum + list.count, 0);

export function useBackup() {
  const { t, day } = useTexts();
  const device = useDevice();
  const ask = useAsk();
  const { run } = useAction();
  const [error, setError] = useState(null);

  const confirm = (action, icon, details) =>
    ask({
      icon,
      title: t(`backup.${action}Title`),
      message: t(`backup.${action}Body`, details),
      actions: [{ id: action, label: t(`backup.${action}`), kind: 'primary' }],
    });

  async function create() {
    setError(null);
    if (!(await confirm('create', 'upload'))) return;
    const file = await device.backup.create();
    await shareFile(file).catch(() => setError('share_failed'));
  }

  async function restore() {
    const file = await pickTextFile({ maxBytes: LIMITS.backupBytes, tooLarge: 'backup_too_large' });
    if (!file) return;
    const { backup, error: refusal } = file.ok ? readBackup(file.text) : file;
    setError(refusal);
    if (!backup) return;
    const agreed = await confirm('restore', 'download', {
      date: day(dateOf(new Date(backup.createdAt))),
      courses: t('common.courses', { count: backup.courses.length }),
      sessions: t('common.sessions', { count: backup.sessions.length }),
      participants: t('common.participants', { count: peopleIn(backup.sessions) }),
      people: t('common.people', { count: peopleIn(backup.rosters) }),
    });
    if (!agreed) return;
    await device.backup.restore(backup);
    showToast({ text: t('backup.restored') });
  }

  return { error, create: () => run(create), restore: () => run(restore) };
}
