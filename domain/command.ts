import type { LocalDate, Timestamp } from '@/domain/dates';
import type { AppDocument } from '@/domain/schemas';

/** The clock readings and id source of one write. The domain has none of its own. */
export interface CommandContext {
  today: LocalDate;
  now: Timestamp;
  createId: () => string;
}

/**
 * Computes the next document without mutating `document`. Returns the same reference when
 * nothing changes, and throws `RuleViolation` when `input` is refused.
 */
export type Command<Input> = (
  document: AppDocument,
  input: Input,
  context: CommandContext,
) => AppDocument;
