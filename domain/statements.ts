import { sortByCreation } from '@/domain/collections';
import type { CommandContext } from '@/domain/command';
import { parseRecord } from '@/domain/ruleViolation';
import {
  type AppDocument,
  type Statement,
  statementInputSchema,
  statementSchema,
} from '@/domain/schemas';

/** Returns the current statement. An imported one with empty text counts as absent. */
export function findCurrentStatement(document: AppDocument): Statement | undefined {
  return document.statements.find((statement) => statement.isCurrent && statement.text !== '');
}

/** Returns the versions that are neither current nor empty, newest first. */
export function getEarlierStatements(document: AppDocument): Statement[] {
  const statements = document.statements.filter(({ isCurrent, text }) => !isCurrent && text !== '');
  return sortByCreation(statements).reverse();
}

/** Saves `input` as a new version, unless it equals the current one. Also restores a version. */
export function saveStatement(
  document: AppDocument,
  input: { text: string },
  context: CommandContext,
): AppDocument {
  const { text } = parseRecord(statementInputSchema, input);
  if (text === findCurrentStatement(document)?.text) return document;

  const statement = parseRecord(statementSchema, {
    id: context.createId(),
    text,
    createdAt: context.now,
    isCurrent: true,
  });
  const earlierStatements = document.statements.map((earlier) => ({
    ...earlier,
    isCurrent: false,
  }));
  return { ...document, statements: [...earlierStatements, statement] };
}
