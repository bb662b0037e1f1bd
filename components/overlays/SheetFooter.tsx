import { BottomSheetFooter, type BottomSheetFooterProps } from '@gorhom/bottom-sheet';
import { createContext, type ReactElement, type ReactNode, useContext } from 'react';

/** bottom-sheet takes its footer as a component type, so the content arrives through context. */
export const SheetFooterContext = createContext<ReactNode>(null);

export function SheetFooter(footerProps: BottomSheetFooterProps): ReactElement {
  return <BottomSheetFooter {...footerProps}>{useContext(SheetFooterContext)}</BottomSheetFooter>;
}
