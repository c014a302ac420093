import { usePathname } from 'expo-router';
import { useSentQuestion } from '@/features/export/hooks/useSentQuestion';
import { useIsWide } from '@/hooks/useIsWide';

export function useLeaderLayout() {
  useSentQuestion();
  const facesTheRoom = usePathname().endsWith('/qr');
  return { hasSidebar: useIsWide() && !facesTheRoom };
}
