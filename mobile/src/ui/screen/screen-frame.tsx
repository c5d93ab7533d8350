import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles } from '../theme';
import { HideAppBannerContext, ScreenBanner } from './screen-banner';
import { ScreenFooter } from './screen-footer';

export interface ScreenSlots {
  children: ReactNode;
  /** Fixed under the header: FilterChips, a SegmentedControl or a SearchField. */
  toolbar?: ReactNode;
  /** Replaces the app-wide banner; null hides it. */
  banner?: ReactNode;
  /** Fixed at the bottom: the primary action. */
  footer?: ReactNode;
}

export function ScreenFrame({
  header,
  toolbar,
  banner,
  footer,
  children,
}: ScreenSlots & { header: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [isAppBannerHidden, setIsAppBannerHidden] = useState(false);
  return (
    <View
      style={[
        styles.screen,
        { paddingTop: insets.top, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      {header}
      <ScreenBanner banner={isAppBannerHidden ? (banner ?? null) : banner} />
      {toolbar ? <View style={styles.toolbar}>{toolbar}</View> : null}
      <View style={styles.body}>
        <HideAppBannerContext value={setIsAppBannerHidden}>{children}</HideAppBannerContext>
      </View>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, spacing }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  toolbar: { gap: spacing.sm, paddingHorizontal: spacing.page, paddingBottom: 6 },
  body: { flex: 1 },
}));
