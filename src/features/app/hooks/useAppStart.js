import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useDevice, useRecords } from '@/providers/DeviceProvider';
import { keepStorage } from '@/services/shell';
import { fonts } from '@/theme/fonts';

preventAutoHideAsync();

export function useAppStart() {
  const device = useDevice();
  const [fontsLoaded, fontError] = useFonts(fonts);
  const loaded = useRecords((state) => state.loaded);
  const error = useRecords((state) => state.error);
  const unsaved = useRecords((state) => state.unsaved);
  const hasCourses = useRecords(({ tables }) => tables.course.size > 0);
  // Without its fonts the app still works, in the system's.
  const ready = Boolean((fontsLoaded || fontError) && (loaded || error));

  useEffect(() => {
    if (ready) hide();
  }, [ready]);

  // Some browsers ask the user, so a participant with nothing to keep is left in peace.
  useEffect(() => {
    if (hasCourses) keepStorage();
  }, [hasCourses]);

  return { ready, error, unsaved, retry: device.start };
}
