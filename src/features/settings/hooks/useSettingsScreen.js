import { version } from '@/config/build';
import { useBackup } from '@/features/backup/hooks/useBackup';
import { MEMORY } from '@/features/registration/registration.store';
import { useTexts } from '@/hooks/useTexts';
import { LANGUAGES } from '@/i18n';
import { useDevice, useRecord } from '@/providers/DeviceProvider';
import { useSettings } from './useSettings';

export function useSettingsScreen() {
  const { t } = useTexts();
  const device = useDevice();
  const settings = useSettings();

  return {
    version,
    backup: useBackup(),
    bind: (name) => ({
      value: settings[name],
      onChange: (value) => device.settings.update({ [name]: value }),
    }),
    recipient: { value: settings.defaultRecipient, onSave: device.settings.setRecipient },
    server: { value: settings.server, onSave: device.settings.setServer },
    languages: [
      { value: 'system', label: t('settings.deviceLanguage') },
      ...LANGUAGES.map((lng) => ({ value: lng, label: t('settings.languageName', { lng }) })),
    ],
    forgetMe: useRecord('memory', MEMORY) && device.memory.forget,
  };
}
