import type { PropsWithChildren, ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';

import { ToastHost } from '@/components/overlays/ToastHost';
import { OverlayIdContext } from '@/hooks/useOverlay';
import { useOverlayStore } from '@/providers/StoreProvider';

/**
 * Stacks sheets, dialogs and the toast above `children`, and hides all but the top layer from
 * screen readers. Native modals are avoided: iOS presents one at a time, and they cover toasts.
 */
export function OverlayHost({ children }: PropsWithChildren): ReactElement {
  const overlays = useStore(useOverlayStore(), (state) => state.overlays);
  return (
    <View className="flex-1 overflow-hidden bg-background">
      <View aria-hidden={overlays.length > 0} collapsable={false} className="flex-1">
        {children}
      </View>
      {overlays.map(({ id, element }, index) => (
        <View
          key={id}
          aria-hidden={index < overlays.length - 1}
          collapsable={false}
          className="absolute inset-0"
        >
          <OverlayIdContext value={id}>{element}</OverlayIdContext>
        </View>
      ))}
      <ToastHost />
    </View>
  );
}
