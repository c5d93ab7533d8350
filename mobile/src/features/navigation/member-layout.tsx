import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

import { OfflineBanner } from '../../sync/components/offline-banner';
import { getMembershipKey } from '../../sync/session';
import { useIsOffline } from '../../sync/use-is-offline';
import { useMember, useProfile } from '../../sync/use-session';
import { ScreenBannerProvider } from '../../ui/screen/screen-banner';
import { useAnnouncement } from '../../ui/use-announcement';
import { PushRegistration } from '../notifications/push-registration';
import { TripSupervisor } from '../trips/trip-supervisor';
import { getRouteAccess } from './route-access';

/** A component rendered beside the stack runs for as long as the user is a member, on every screen. */
export function MemberLayout(): ReactNode {
  const { isShipper, isCarrierOffice, isOffice, isDriver } = getRouteAccess(useMember());
  // The cache is cleared when the membership changes, so the screens start again too.
  const membershipKey = getMembershipKey(useProfile());
  const isOffline = useIsOffline();
  // Not in the banner, which every mounted screen has.
  useAnnouncement(isOffline ? 'Offline' : undefined);

  return (
    <ScreenBannerProvider key={membershipKey} banner={isOffline && <OfflineBanner />}>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        <Stack.Protected guard={isShipper}>
          <Stack.Screen name="(shipper)" />
        </Stack.Protected>
        <Stack.Protected guard={isCarrierOffice}>
          <Stack.Screen name="(carrier)" />
        </Stack.Protected>
        <Stack.Protected guard={isOffice}>
          <Stack.Screen name="(office)" />
        </Stack.Protected>
        <Stack.Protected guard={isDriver}>
          <Stack.Screen name="(driver)" />
        </Stack.Protected>
      </Stack>
      <PushRegistration />
      {isDriver && <TripSupervisor />}
    </ScreenBannerProvider>
  );
}
