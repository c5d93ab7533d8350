import type { BottomTabBarProps, BottomTabNavigationOptions } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../icon';
import { Text } from '../text';
import { createStyles, useTheme } from '../theme';
import { fontFamilies, spacing } from '../tokens';
import { Touchable } from '../touchable';

const ICON_SIZE = 24;
const MAX_BADGE_COUNT = 99;

/** Returns the options of a `Tabs.Screen`. A route without these options gets no tab. */
export function createTabOptions(
  title: string,
  icon: LucideIcon,
  badgeCount = 0,
): BottomTabNavigationOptions {
  const badge = badgeCount > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : badgeCount;
  return {
    title,
    tabBarBadge: badgeCount > 0 ? badge : undefined,
    tabBarIcon: ({ focused }) => (
      <Icon
        icon={icon}
        size={ICON_SIZE}
        tone={focused ? 'primary' : 'secondary'}
        strokeWidth={focused ? 2.3 : 1.8}
      />
    ),
  };
}

export function TabBar({ state, descriptors, navigation, insets }: BottomTabBarProps): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();

  return (
    <View role="tablist" style={[styles.bar, { paddingBottom: Math.max(insets.bottom, spacing.xs) }]}>
      {state.routes.map((route, index) => {
        const { title, tabBarIcon, tabBarBadge } = descriptors[route.key]?.options ?? {};
        if (tabBarIcon === undefined) {
          return null;
        }
        const isSelected = index === state.index;

        function selectTab(): void {
          const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected && !event.defaultPrevented) {
            navigation.navigate(route.name, route.params);
          }
        }

        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            aria-label={tabBarBadge === undefined ? title : `${title}, ${tabBarBadge} waiting`}
            onPress={selectTab}
            style={styles.tab}
          >
            <View>
              {tabBarIcon({ focused: isSelected, color: colors.text, size: ICON_SIZE })}
              {tabBarBadge !== undefined && (
                <View style={styles.badge}>
                  <Text
                    variant="small"
                    tone="onBrand"
                    allowFontScaling={false}
                    numberOfLines={1}
                    style={styles.strong}
                  >
                    {tabBarBadge}
                  </Text>
                </View>
              )}
            </View>
            <Text
              variant="small"
              tone={isSelected ? 'primary' : 'secondary'}
              maxFontSizeMultiplier={1.25}
              numberOfLines={1}
              style={isSelected && styles.strong}
            >
              {title}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, radii }) => ({
  bar: {
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.surface,
  },
  tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: spacing.sm, paddingBottom: spacing.xs },
  badge: {
    position: 'absolute',
    top: -4,
    left: 18,
    minWidth: 18,
    height: 18,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    borderRadius: radii.full,
    backgroundColor: colors.brand,
  },
  strong: { fontFamily: fontFamilies.semiBold },
}));
