import { createContext, type ReactElement, type ReactNode, use, useLayoutEffect } from 'react';
import { View, type ViewStyle } from 'react-native';

import { spacing } from '../tokens';

const ScreenBannerContext = createContext<ReactNode>(null);

/** Provided by ScreenFrame; null outside one. */
export const HideAppBannerContext = createContext<((isHidden: boolean) => void) | null>(null);

/** While `isHidden`, the enclosing screen shows no app-wide banner. A banner of its own stays. */
export function useHiddenAppBanner(isHidden: boolean): void {
  const setIsHidden = use(HideAppBannerContext);
  useLayoutEffect(() => {
    if (!isHidden) return;
    setIsHidden?.(true);
    return () => setIsHidden?.(false);
  }, [isHidden, setIsHidden]);
}

interface ScreenBannerProviderProps {
  /** Shown by every screen scaffold below. Pass null for no banner. */
  banner: ReactNode;
  children: ReactNode;
}

export function ScreenBannerProvider({ banner, children }: ScreenBannerProviderProps): ReactElement {
  return <ScreenBannerContext value={banner}>{children}</ScreenBannerContext>;
}

/** Shows `banner`, or the app-wide banner when `banner` is undefined. */
export function ScreenBanner({
  banner,
  style,
}: {
  banner: ReactNode;
  style?: ViewStyle;
}): ReactElement | null {
  const appBanner = use(ScreenBannerContext);
  const visibleBanner = banner === undefined ? appBanner : banner;
  if (!visibleBanner) {
    return null;
  }
  return (
    <View style={[{ gap: spacing.sm, paddingHorizontal: spacing.page, paddingBottom: spacing.sm }, style]}>
      {visibleBanner}
    </View>
  );
}
