import { useDevice, useRecord } from '@/providers/DeviceProvider';
import { SETTINGS, settingsOf } from '../settings.store';

/** The settings in force, with the build's server where the user has set none. */
export function useSettings() {
  const { defaultServer } = useDevice().settings;
  const settings = settingsOf(useRecord('settings', SETTINGS));
  return { ...settings, server: settings.server ?? defaultServer, defaultServer };
}
