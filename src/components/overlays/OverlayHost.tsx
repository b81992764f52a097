import { type PropsWithChildren, type ReactElement, useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { BottomSheet } from './BottomSheet';
import { Dialog } from './Dialog';
import { ToastHost } from './ToastHost';
import { OverlayContext, type Overlays, type Toast } from '../../context/OverlayContext';

/**
 * Draws dialogs, sheets and toasts as views over the screens. iOS cannot present the Health or share sheet while a
 * native modal is closing, and a native modal would cover the toasts.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const [modal, setModal] = useState<ReactElement | null>(null);
  const [toast, setToast] = useState<Toast | null>(null);

  const overlays = useMemo((): Overlays => {
    const closeModal = (): void => setModal(null);
    function openModal(element: ReactElement): void {
      Keyboard.dismiss();
      setModal(element);
    }
    return {
      showToast: setToast,
      showDialog: (options) =>
        new Promise((resolve) => {
          openModal(
            <Dialog
              {...options}
              onClose={(choice) => {
                closeModal();
                resolve(choice);
              }}
            />,
          );
        }),
      showSheet: (content) => openModal(<BottomSheet onClose={closeModal}>{content}</BottomSheet>),
      closeSheet: closeModal,
    };
  }, []);

  return (
    <OverlayContext value={overlays}>
      <View collapsable={false} aria-hidden={modal !== null} style={styles.screens}>
        {children}
      </View>
      {modal}
      <ToastHost toast={toast} onCloseToast={() => setToast(null)} />
    </OverlayContext>
  );
}

const styles = StyleSheet.create({
  screens: { flex: 1 },
});
