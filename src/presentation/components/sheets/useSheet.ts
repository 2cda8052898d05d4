import { useState } from 'react';

interface SheetControl {
  open(): void;
  close(): void;
  /** Spread these on the sheet. */
  props: { isOpen: boolean; onClose(): void };
}

export const useSheet = (): SheetControl => {
  const [isOpen, setIsOpen] = useState(false);
  const close = () => setIsOpen(false);
  return { open: () => setIsOpen(true), close, props: { isOpen, onClose: close } };
};
