import { I18n } from 'i18n-js';

import { en } from '@/i18n/en';

type Leaf = string | { one: string; other: string };

type KeyPaths<Tree> = {
  [Key in keyof Tree & string]: Tree[Key] extends Leaf ? Key : `${Key}.${KeyPaths<Tree[Key]>}`;
}[keyof Tree & string];

export type TranslationKey = KeyPaths<typeof en>;

const i18n = new I18n({ en });

// The default substitutes one placeholder after another, so it would also expand a placeholder
// inside the user's own text. A single pass never reads a substituted value.
i18n.interpolate = (_i18n, message, values) =>
  message.replace(/%\{(\w+)\}/g, (_placeholder, name: string) => String(values[name]));

/** Returns the message for `key`. A `count` value selects the plural form. */
export function translate(key: TranslationKey, values?: Record<string, string | number>): string {
  return i18n.t(key, values);
}
