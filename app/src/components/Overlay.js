import { Portal, PortalProvider } from "@gorhom/portal";
import { createContext, useCallback, useContext, useEffect, useEffectEvent, useState } from "react";
import { Modal } from "react-native";
import { Backdrop } from "./Backdrop";
import { Toasts } from "./Toasts";

const AddLayer = createContext(null);

/**
 * What sheets and dialogs share: a backdrop and Android's back button. One opened from inside
 * another shares its Modal, because iOS cannot be relied on to dismiss two at once.
 */
export function Overlay(props) {
  return useContext(AddLayer) ? <Layer {...props} /> : <Base {...props} />;
}

function Base({ onClose, children }) {
  const [closers, setClosers] = useState([]);
  const addLayer = useCallback((close) => {
    setClosers((others) => [...others, close]);
    return () => setClosers((all) => all.filter((other) => other !== close));
  }, []);
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={["portrait", "landscape"]}
      onRequestClose={closers.at(-1) ?? onClose}
    >
      <AddLayer value={addLayer}>
        <PortalProvider>
          <Backdrop onClose={onClose} aria-hidden={closers.length > 0}>
            {children}
          </Backdrop>
        </PortalProvider>
      </AddLayer>
      <Toasts />
    </Modal>
  );
}

function Layer({ onClose, children }) {
  const addLayer = useContext(AddLayer);
  const close = useEffectEvent(onClose);
  useEffect(() => addLayer(() => close()), [addLayer]);
  return (
    <Portal>
      <Backdrop onClose={onClose}>{children}</Backdrop>
    </Portal>
  );
}
