import { Modal } from 'react-native';

/** In a browser, Modal keeps the focus inside and answers Escape. */
export function Overlay({ label, onDismiss, children }) {
  return (
    <Modal transparent aria-label={label} onRequestClose={onDismiss}>
      {children}
    </Modal>
  );
}
