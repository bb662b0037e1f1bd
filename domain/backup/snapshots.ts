import { sortBy } from 'es-toolkit/array/sortBy';

import type { Timestamp } from '@/domain/dates';

export type SnapshotKind = 'daily' | 'import';

export interface Snapshot {
  fileName: string;
  kind: SnapshotKind;
  createdAt: Timestamp;
}

/** Several import snapshots, so that a second wrong import does not evict the original data. */
const RETAINED_COUNTS: Record<SnapshotKind, number> = { daily: 7, import: 3 };

const FILE_NAME_PATTERN = /^(daily|import)-(\d{1,15})\.json$/;

export function getSnapshotFileName(kind: SnapshotKind, createdAt: Timestamp): string {
  return `${kind}-${Date.parse(createdAt)}.json`;
}

/** Returns the snapshots among `fileNames`, newest first. */
export function parseSnapshotFileNames(fileNames: string[]): Snapshot[] {
  const snapshots = fileNames.flatMap((fileName) => {
    const [, kind, milliseconds] = FILE_NAME_PATTERN.exec(fileName) ?? [];
    if (!kind) return [];
    const createdAt = new Date(Number(milliseconds)).toISOString();
    return { fileName, kind: kind as SnapshotKind, createdAt };
  });
  return sortBy(snapshots, ['createdAt']).reverse();
}

/** Returns those of `earlierSnapshots` (newest first) that one new snapshot of `kind` evicts. */
export function getEvictedSnapshots(earlierSnapshots: Snapshot[], kind: SnapshotKind): Snapshot[] {
  return earlierSnapshots
    .filter((snapshot) => snapshot.kind === kind)
    .slice(RETAINED_COUNTS[kind] - 1);
}
