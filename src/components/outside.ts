import { Linking } from 'react-native';

import { useServices } from '@/device/services';

import { showToast } from './toast';

export function openOutside(url: string): void {
  Linking.openURL(url).catch(() => showToast('No app on this phone can open that.'));
}

export function openSystemSettings(): void {
  Linking.openSettings().catch(() => showToast("Open your phone's settings and find Yeswhere."));
}

export function useShare(): (message: string) => void {
  const { share } = useServices();
  return (message) => {
    share(message).catch(() => showToast("The share sheet didn't open. Try again."));
  };
}

export function writeEmail(address: string, subject: string): void {
  Linking.openURL(`mailto:${address}?subject=${encodeURIComponent(subject)}`).catch(() =>
    showToast(`No mail app opened. Write to ${address}.`),
  );
}
