import { sumBy } from 'es-toolkit/math/sumBy';
import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import { attempt } from 'es-toolkit/util/attempt';
import * as z from 'zod';

import {
  BackupError,
  COLLECTION_NAMES,
  type CollectionName,
  parseBackupValue,
} from '@/domain/backup/backupError';
import { CONSISTENCY_CHECKS } from '@/domain/backup/consistency';
import { removeExcessGoals, removeStaleDrafts } from '@/domain/backup/repairs';
import type { Timestamp } from '@/domain/dates';
import { timestampSchema } from '@/domain/fieldSchemas';
import {
  type AppDocument,
  documentSchema,
  type ReminderSettings,
  SCHEMA_VERSION,
} from '@/domain/schemas';

export interface ParsedBackup {
  exportedAt: Timestamp;
  /** Has no device state and no scheduled reminder ids. */
  document: AppDocument;
  /** The number of goals that exceeded the limit for a role and week. */
  omittedGoalCount: number;
}

/** Receives the validated fraction, 0 to 1. Parsing waits for it, so it can yield to the UI. */
type ProgressListener = (fraction: number) => Promise<void>;

const BATCH_SIZE = 1000;

const uncheckedListSchema = z.array(z.unknown());

/** The file with its records unchecked, so that they can be validated in batches. */
const envelopeSchema = documentSchema
  .pick({ schemaVersion: true, profile: true, reminders: true })
  .extend({
    exportedAt: timestampSchema,
    statements: uncheckedListSchema,
    roles: uncheckedListSchema,
    goals: uncheckedListSchema,
    completions: uncheckedListSchema,
    reviews: uncheckedListSchema,
    milestones: uncheckedListSchema,
    reviewDrafts: uncheckedListSchema.nullish().transform((drafts) => drafts ?? []),
  });

type Envelope = z.output<typeof envelopeSchema>;

function parseEnvelope(text: string): Envelope {
  if (text.trim() === '') throw new BackupError('emptyFile');
  const [syntaxError, value] = attempt((): unknown => JSON.parse(text));
  if (syntaxError) throw new BackupError('notJson');
  if (!isPlainObject(value) || !('schemaVersion' in value)) throw new BackupError('notBackup');
  if (typeof value.schemaVersion === 'number' && value.schemaVersion > SCHEMA_VERSION) {
    throw new BackupError('newerVersion');
  }
  return parseBackupValue(envelopeSchema, value);
}

async function parseRecords(
  envelope: Envelope,
  onProgress: ProgressListener,
): Promise<AppDocument> {
  const recordCount = sumBy(COLLECTION_NAMES, (name) => envelope[name].length);
  const collections = {} as Record<CollectionName, unknown[]>;
  let parsedCount = 0;

  for (const collection of COLLECTION_NAMES) {
    const schema = documentSchema.shape[collection].element;
    const records = envelope[collection];
    const parsedRecords: unknown[] = [];
    for (let index = 0; index < records.length; index += 1) {
      const record = records[index];
      parsedRecords.push(parseBackupValue(schema, record, { collection, index, record }));
      parsedCount += 1;
      if (parsedCount % BATCH_SIZE === 0) await onProgress(parsedCount / recordCount);
    }
    collections[collection] = parsedRecords;
  }

  const { schemaVersion, profile } = envelope;
  const reminders: ReminderSettings = { ...envelope.reminders, scheduledIds: [] };
  return { schemaVersion, profile, reminders, deviceState: {}, ...collections } as AppDocument;
}

/** Validates and normalizes the text of a backup file. Rejects with a `BackupError`. */
export async function parseBackup(
  text: string,
  onProgress: ProgressListener,
): Promise<ParsedBackup> {
  const envelope = parseEnvelope(text);
  const parsed = await parseRecords(envelope, onProgress);
  for (const assertConsistency of CONSISTENCY_CHECKS) {
    await onProgress(1);
    assertConsistency(parsed);
  }
  const document = removeStaleDrafts(removeExcessGoals(parsed));
  return {
    exportedAt: envelope.exportedAt,
    document,
    omittedGoalCount: parsed.goals.length - document.goals.length,
  };
}
