import type { AppDocument } from '@/domain/schemas';

export interface DocumentStorage {
  /** Resolves null when nothing is stored. Rejects on a failed read or a failed launch check. */
  load(): Promise<AppDocument | null>;
  /** Replaces the stored document atomically. Calls must not overlap. */
  save(document: AppDocument): Promise<void>;
  /** Returns whatever stored text is still readable, unchecked, or null when there is none. */
  readRawText(): Promise<string | null>;
}
