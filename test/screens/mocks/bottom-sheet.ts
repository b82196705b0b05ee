import { useImperativeHandle, useState } from 'react';

export * from '@gorhom/bottom-sheet/mock';

/** The library's own mock renders the content of closed sheets too. */
export function BottomSheetModal({ ref, children }) {
  const [isPresented, setPresented] = useState(false);
  useImperativeHandle(ref, () => ({
    present: () => setPresented(true),
    dismiss: () => setPresented(false),
  }));
  return isPresented ? children : null;
}
