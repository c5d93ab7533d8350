import type { Coordinates } from '@fleetbook/domain/places/distance';

export type RouteDestination = Coordinates | { address: string };

/** Opens other apps. A boolean result is false when no app on the phone handles the link. */
export interface Links {
  openUrl: (url: string) => Promise<boolean>;
  callPhone: (phoneNumber: string) => Promise<boolean>;
  openRoute: (destination: RouteDestination) => Promise<boolean>;
  /** Opens this app's page in the system settings. */
  openSettings: () => Promise<void>;
  /**
   * Shows `url` in an in-app browser until it redirects to `returnUrl` (`fleetbook://…`) or the user closes
   * it. Neither result proves an outcome: ask the server afterwards.
   */
  openBrowserSession: (url: string, returnUrl: string) => Promise<'returned' | 'dismissed'>;
}
