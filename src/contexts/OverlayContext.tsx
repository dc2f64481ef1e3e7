import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  type ReactNode,
  useContext,
  useMemo,
  useState,
} from 'react';
import { Keyboard, Modal } from 'react-native';

interface OverlayControls {
  /** Replaces any open overlay. `overlay` renders outside the navigator and keeps its initial props. */
  openOverlay(overlay: ReactElement): void;
  closeOverlay(): void;
}

const OverlayContext = createContext<OverlayControls | null>(null);

/** Hosts every sheet and dialog in one Modal: iOS cannot present a modal while it dismisses another. */
export function OverlayProvider({ children }: PropsWithChildren): ReactNode {
  const [overlay, setOverlay] = useState<ReactElement | null>(null);
  const controls = useMemo<OverlayControls>(
    () => ({
      openOverlay(nextOverlay) {
        Keyboard.dismiss();
        setOverlay(nextOverlay);
      },
      closeOverlay: () => setOverlay(null),
    }),
    [],
  );

  return (
    <OverlayContext value={controls}>
      {children}
      {overlay !== null && (
        <Modal
          transparent
          statusBarTranslucent
          navigationBarTranslucent
          animationType="fade"
          onRequestClose={controls.closeOverlay}
        >
          {overlay}
        </Modal>
      )}
    </OverlayContext>
  );
}

export function useOverlay(): OverlayControls {
  const controls = useContext(OverlayContext);
  if (controls === null) {
    throw new Error('useOverlay must be called inside OverlayProvider');
  }
  return controls;
}
