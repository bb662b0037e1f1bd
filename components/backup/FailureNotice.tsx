import type { ReactElement } from 'react';

import { Notice } from '@/components/ui/Notice';
import { useAnnouncement } from '@/hooks/useAnnouncement';

/** An error that stays in its dialog or sheet, and that a screen reader announces. */
export function FailureNotice({ message }: { message: string }): ReactElement {
  useAnnouncement(message);
  return <Notice icon="alert" tone="danger" message={message} />;
}
