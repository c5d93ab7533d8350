import { openSettings, openURL } from 'expo-linking';
import { openAuthSessionAsync } from 'expo-web-browser';
import { Platform } from 'react-native';

import type { Links, RouteDestination } from '../ports/links';

export const expoLinks: Links = {
  openUrl,
  callPhone: (phoneNumber) => openUrl(buildPhoneUrl(phoneNumber)),
  openRoute: (destination) => openUrl(buildRouteUrl(destination)),
  openSettings,
  async openBrowserSession(url, returnUrl) {
    // An ephemeral session skips the iOS prompt that asks to "sign in" with the bank's site.
    const result = await openAuthSessionAsync(url, returnUrl, { preferEphemeralSession: true });
    return result.type === 'success' ? 'returned' : 'dismissed';
  },
};

// `canOpenURL` would need each scheme declared in the manifest, so the rejection is the check.
function openUrl(url: string): Promise<boolean> {
  return openURL(url).then(
    () => true,
    () => false,
  );
}

function buildPhoneUrl(phoneNumber: string): string {
  // In "+49 (0) 30 1234" the bracketed trunk prefix is not dialled.
  const withoutTrunkPrefix = phoneNumber.replace(/^(\+\d+\s*)\(0\)/, '$1');
  return `tel:${withoutTrunkPrefix.replace(/[^\d+]/g, '')}`;
}

function buildRouteUrl(destination: RouteDestination): string {
  const query =
    'address' in destination
      ? encodeURIComponent(destination.address)
      : `${destination.lat},${destination.lng}`;
  if (Platform.OS === 'ios') return `https://maps.apple.com/?daddr=${query}&dirflg=d`;
  // The geo scheme lets the driver choose an app, including one that plans truck routes.
  return `geo:${'address' in destination ? '0,0' : query}?q=${query}`;
}
