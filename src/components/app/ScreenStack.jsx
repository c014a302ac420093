import { Stack } from 'expo-router';
import { useColors } from '@/theme/theme';

export function ScreenStack() {
  const backgroundColor = useColors().page;
  return <Stack screenOptions={{ headerShown: false, contentStyle: { backgroundColor } }} />;
}
