import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Modal } from 'react-native';

import { SheetPanel, type SheetPanelProps } from './SheetPanel';

interface SheetProps extends SheetPanelProps {
  isVisible: boolean;
}

/** `onClose` is called for the backdrop and for Android's back button. */
export function Sheet({ isVisible, ...panelProps }: SheetProps): ReactElement {
  // A Modal is above all screens, so it would cover one that a notification or a link opens.
  const isFocused = useIsFocused();

  return (
    <Modal
      visible={isVisible && isFocused}
      aria-label={panelProps.title}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={panelProps.onClose}
    >
      <SheetPanel {...panelProps} />
    </Modal>
  );
}
