import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import * as z from 'zod';

import { memoizeByReference } from '@/domain/collections';
import { type AppDocument, documentSchema, SCHEMA_VERSION } from '@/domain/schemas';

type FieldName = Exclude<keyof AppDocument, 'schemaVersion'>;

/** In UTF-16 units. A chunk takes at most 150 KB in UTF-8, which bounds the cost of a change. */
const CHUNK_LENGTH = 50_000;

// A low surrogate is not valid UTF-8 on its own, and iOS drops a leading byte order mark on read.
const UNSAFE_CHUNK_START = /[\uDC00-\uDFFF\uFEFF]/;

/** In schema order, which ends with `completions`. */
const FIELD_NAMES = Object.keys(documentSchema.shape).filter(
  (name): name is FieldName => name !== 'schemaVersion',
);

function splitText(text: string): string[] {
  const chunkTexts: string[] = [];
  let startIndex = 0;
  while (startIndex < text.length) {
    let endIndex = startIndex + CHUNK_LENGTH;
    while (UNSAFE_CHUNK_START.test(text.charAt(endIndex))) endIndex += 1;
    chunkTexts.push(text.slice(startIndex, endIndex));
    startIndex = endIndex;
  }
  return chunkTexts;
}

const FIELD_SERIALIZERS = FIELD_NAMES.map((name) => ({
  name,
  serialize: memoizeByReference((value: object) =>
    splitText(`,"${name}":${JSON.stringify(value)}`),
  ),
}));

/**
 * Returns texts whose concatenation is the JSON of `document`. Each top-level field starts a new
 * text, so a change in one field leaves the texts of the others as they were.
 */
export function serializeDocument(document: AppDocument): string[] {
  return [
    `{"schemaVersion":${document.schemaVersion}`,
    ...FIELD_SERIALIZERS.flatMap(({ name, serialize }) => serialize(document[name])),
    '}',
  ];
}

/**
 * Equals `JSON.parse` of the joined `texts`. The completions are most of the text and all ASCII,
 * so they are joined apart: one wide character elsewhere would double their size in memory.
 */
function parseTexts(texts: string[]): unknown {
  const index = texts.findIndex((text) => text.startsWith(',"completions":'));
  if (index === -1) return JSON.parse(texts.join(''));

  const [firstText = '', ...laterTexts] = texts.slice(index);
  return {
    ...JSON.parse([...texts.slice(0, index), '}'].join('')),
    ...JSON.parse([firstText.replace(',', '{'), ...laterTexts].join('')),
  };
}

/** Checks the version and top-level shape only: the full schema costs many times the parse. */
export function parseDocument(texts: string[]): AppDocument {
  const value = parseTexts(texts);
  if (!isPlainObject(value)) throw new Error('The stored document is not an object');
  if (value.schemaVersion !== SCHEMA_VERSION) {
    throw new Error(`Stored schemaVersion is ${value.schemaVersion}, expected ${SCHEMA_VERSION}`);
  }
  for (const name of FIELD_NAMES) {
    const type = documentSchema.shape[name] instanceof z.ZodArray ? 'array' : 'object';
    const hasExpectedType = type === 'array' ? Array.isArray : isPlainObject;
    if (!hasExpectedType(value[name])) throw new Error(`Stored field ${name} is not an ${type}`);
  }
  return value as AppDocument;
}
