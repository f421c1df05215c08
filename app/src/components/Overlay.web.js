import { Modal } from "react-native";
import { useBrowserBack } from "../hooks/useBrowserBack";
import { Backdrop } from "./Backdrop";
import { Toasts } from "./Toasts";

/** What sheets and dialogs share: a backdrop, a focus trap, the Escape key and the browser's Back. */
export function Overlay({ label, onClose, children }) {
  useBrowserBack(onClose);
  return (
    <Modal transparent aria-label={label} onRequestClose={onClose}>
      <Backdrop>{children}</Backdrop>
      <Toasts />
    </Modal>
  );
}
