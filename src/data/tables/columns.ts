import { text } from 'drizzle-orm/sqlite-core';

export function definePhotoUrisColumn() {
  return text({ mode: 'json' }).$type<string[]>().notNull();
}

/** The record's text after `foldForSearch`. */
export function defineSearchTextColumn() {
  return text().notNull();
}
