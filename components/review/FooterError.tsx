import type { ReactElement } from 'react';

import { Text } from '@/components/ui/Text';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** Says why a step cannot continue, since the cause may be scrolled out of view. */
export function FooterError({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return (
    <Text variant="caption" color="danger" className="pb-1 text-center">
      {message}
    </Text>
  );
}
