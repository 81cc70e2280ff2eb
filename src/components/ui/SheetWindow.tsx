import type { ReactElement, ReactNode } from 'react';
import { Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

interface SheetWindowProps {
  label: string;
  onRequestClose: () => void;
  children: ReactNode;
}

/**
 * Renders above every screen. iOS refuses to present a view controller while another is being
 * dismissed, so a `Modal` there would block a following sheet, modal route or system picker.
 * A window overlay is not a view controller.
 */
export function SheetWindow({ label, onRequestClose, children }: SheetWindowProps): ReactElement {
  return Platform.OS === 'ios' ? (
    <FullWindowOverlay>{children}</FullWindowOverlay>
  ) : (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      {children}
    </Modal>
  );
}
