import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { createContext, use, useEffect, useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Icon } from './icon';
import { Text } from './text';
import { createStyles } from './theme';
import { MOTION_DURATION_MS } from './tokens';
import { useAnnouncement } from './use-announcement';

const VISIBLE_DURATION_MS = 4000;
/** Clears the tab bar and the tallest footer, the driver's button. */
const BOTTOM_OFFSET = 108;

interface Toaster {
  showSuccess: (message: string) => void;
  showError: (message: string) => void;
}

interface ToastContent {
  message: string;
  isError: boolean;
}

const ToastContext = createContext<Toaster | null>(null);

export function useToast(): Toaster {
  const toaster = use(ToastContext);
  if (toaster === null) {
    throw new Error('useToast requires a UiProvider ancestor');
  }
  return toaster;
}

export function ToastProvider({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [toast, setToast] = useState<ToastContent | null>(null);
  const toaster = useMemo<Toaster>(
    () => ({
      showSuccess: (message) => setToast({ message, isError: false }),
      showError: (message) => setToast({ message, isError: true }),
    }),
    [],
  );

  useAnnouncement(toast?.message);
  useEffect(() => {
    if (toast === null) {
      return undefined;
    }
    const timer = setTimeout(() => setToast(null), VISIBLE_DURATION_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return (
    <ToastContext value={toaster}>
      {children}
      {toast && (
        <View role="status" style={[styles.viewport, { bottom: insets.bottom + BOTTOM_OFFSET }]}>
          <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={styles.toast}>
            <Icon icon={toast.isError ? CircleAlert : CircleCheck} tone="inverse" />
            <Text variant="label" tone="inverse">
              {toast.message}
            </Text>
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}

const useStyles = createStyles(({ colors, radii, shadows, spacing }) => ({
  viewport: {
    position: 'absolute',
    left: spacing.page,
    right: spacing.page,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    maxWidth: '100%',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderRadius: radii.button,
    backgroundColor: colors.text,
    boxShadow: shadows.floating,
  },
}));
