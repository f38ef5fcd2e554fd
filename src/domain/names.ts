import { splitSearchTerms } from './search';

interface NamedRecord {
  readonly name: string;
}

// Records are immutable, so a record's key stays valid for as long as the record exists.
const nameKeys = new WeakMap<NamedRecord, string>();

/** The record's name without case, accents, punctuation or repeated spaces. */
export function getNameKey(record: NamedRecord): string {
  let key = nameKeys.get(record);
  if (key === undefined) {
    key = splitSearchTerms(record.name).join(' ');
    nameKeys.set(record, key);
  }
  return key;
}

/** Returns `records` in alphabetical order, ignoring case and accents. */
export function sortByName<Value extends NamedRecord>(records: readonly Value[]): Value[] {
  return records
    .map((record) => ({ record, key: getNameKey(record) }))
    .sort((first, second) => Number(first.key > second.key) - Number(first.key < second.key))
    .map(({ record }) => record);
}
