import { Modal } from "react-native";
import { Backdrop } from "./Backdrop";
import { Toasts } from "./Toasts";

/** What sheets and dialogs share: a backdrop, a focus trap and the Escape key. */
export function Overlay({ label, onClose, children }) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <Backdrop>{children}</Backdrop>
      <Toasts />
    </Modal>
  );
}
