import { Stack } from 'expo-router';
import type { ReactNode } from 'react';

/** Every route file beside or under the layout is a screen of this stack, and draws its own header. */
export function StackLayout(): ReactNode {
  return <Stack screenOptions={{ headerShown: false }} />;
}
