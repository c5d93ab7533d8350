import { createContext, type ReactElement, type ReactNode, type RefObject, useRef } from 'react';
import { Modal } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

/** Holds the close handler of the Sheet that the enclosing window shows; null outside a window. */
export const SheetWindowContext = createContext<RefObject<(() => void) | null> | null>(null);

interface SheetWindowProps {
  isOpen: boolean;
  label: string;
  children: ReactNode;
}

/**
 * The Modal of a Sheet. Put one around Sheets that replace each other: iOS cannot present a Modal while it
 * dismisses another, and when two stacked ones close together the lower one stays and blocks every touch.
 */
export function SheetWindow({ isOpen, label, children }: SheetWindowProps): ReactElement {
  const isMotionReduced = useReducedMotion();
  const closeHandlerRef = useRef<() => void>(null);
  return (
    <Modal
      visible={isOpen}
      aria-label={label}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType={isMotionReduced ? 'none' : 'fade'}
      onRequestClose={() => closeHandlerRef.current?.()}
    >
      <SheetWindowContext value={closeHandlerRef}>{children}</SheetWindowContext>
    </Modal>
  );
}
