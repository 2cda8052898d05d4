import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { FC, PropsWithChildren } from 'react';
import { Column } from '../common';
import { SheetFrame, SheetHeader, useSheetPadding, type SheetProps } from './SheetFrame';

/** Its content renders at the root, outside the screen's route context. */
export const Sheet: FC<PropsWithChildren<SheetProps>> = ({ title, isOpen, onClose, children }) => {
  const padding = useSheetPadding();
  return (
    <SheetFrame isOpen={isOpen} onClose={onClose}>
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-modal
          aria-label={title}
          onAccessibilityEscape={onClose}
          style={padding}
        >
          <SheetHeader title={title} onClose={onClose} />
          {children}
        </Column>
      </BottomSheetScrollView>
    </SheetFrame>
  );
};
