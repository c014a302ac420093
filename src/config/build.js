import { nativeApplicationVersion } from 'expo-application';
import { serverAddress } from '@/validation/links';

export const version = nativeApplicationVersion;

export const defaultServer = serverAddress(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
