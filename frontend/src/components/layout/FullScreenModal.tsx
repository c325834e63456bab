import type { ReactNode } from 'react';
import { Modal } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

interface FullScreenModalProps {
  /** The accessible name. */
  label: string;
  visible?: boolean;
  onClose: () => void;
  /** A `Screen`. */
  children: ReactNode;
}

/** A modal is a separate native window, so it measures its own safe area. */
export function FullScreenModal({
  label,
  visible = true,
  onClose,
  children,
}: FullScreenModalProps) {
  return (
    <Modal visible={visible} animationType="fade" aria-label={label} onRequestClose={onClose}>
      <SafeAreaProvider>{children}</SafeAreaProvider>
    </Modal>
  );
}
