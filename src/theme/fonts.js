import { DMSans_400Regular } from '@expo-google-fonts/dm-sans/400Regular';
import { DMSans_600SemiBold } from '@expo-google-fonts/dm-sans/600SemiBold';
import { Sora_600SemiBold } from '@expo-google-fonts/sora/600SemiBold';
import { Sora_700Bold } from '@expo-google-fonts/sora/700Bold';
import Feather from '@expo/vector-icons/Feather';

export const fonts = {
  'Sora-Bold': Sora_700Bold,
  'Sora-SemiBold': Sora_600SemiBold,
  'DMSans-Regular': DMSans_400Regular,
  'DMSans-SemiBold': DMSans_600SemiBold,
  ...Feather.font,
};
