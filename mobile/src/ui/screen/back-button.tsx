import { router } from 'expo-router';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement } from 'react';

import { IconButton, type IconButtonProps } from '../icon-button';

/** Goes back, or home when a link or notification opened the screen with no history. */
export function navigateBack(): void {
  if (router.canGoBack()) {
    router.back();
  } else {
    router.replace('/');
  }
}

export function BackButton({ variant }: Pick<IconButtonProps, 'variant'>): ReactElement {
  return <IconButton icon={ChevronLeft} label="Back" variant={variant} onPress={navigateBack} />;
}
