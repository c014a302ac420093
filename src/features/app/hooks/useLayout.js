import { useSegments } from 'expo-router';
import { useSentQuestion } from '@/features/export/hooks/useSentQuestion';
import { useIsWide } from '@/hooks/useIsWide';

export function useLayout() {
  useSentQuestion();
  const isForParticipants = useSegments().some((part) => part === '(participant)' || part === 'qr');
  return { hasSidebar: useIsWide() && !isForParticipants };
}
