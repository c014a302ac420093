import { serverAddress } from '@/validation/links';
import app from '../../app.json';

export const { version } = app.expo;

// Hallroll's server adds this mark to the page when it serves the app itself.
const isOnOwnServer = document.querySelector('meta[name="hallroll-server"]');

export const defaultServer = isOnOwnServer
  ? location.origin
  : serverAddress(process.env.EXPO_PUBLIC_SERVER_URL ?? '');
