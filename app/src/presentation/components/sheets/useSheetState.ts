import { useState } from 'react';

interface SheetState {
  isOpen: boolean;
  open: () => void;
  close: () => void;
}

export function useSheetState(): SheetState {
  const [isOpen, setIsOpen] = useState(false);
  return { isOpen, open: () => setIsOpen(true), close: () => setIsOpen(false) };
}
