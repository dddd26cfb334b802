import { formatIdentifier } from '../../utils/format';

export interface Change {
  field: string;
  before: string | undefined;
  after: string | undefined;
}

/** Turns nested JSON into texts by field label, such as `Networks › 1 › Withdraw fee`. */
function flattenValue(value: unknown, label: string): [string, string][] {
  if (value === null || value === undefined) return [];
  if (typeof value === 'boolean') return [[label, value ? 'yes' : 'no']];
  if (typeof value !== 'object') return [[label, String(value)]];
  if (Array.isArray(value) && value.every((item) => typeof item !== 'object')) {
    return value.length === 0 ? [] : [[label, value.join(', ')]];
  }
  return Object.entries(value).flatMap(([key, child]) => {
    const name = Array.isArray(value) ? `${Number(key) + 1}` : formatIdentifier(key);
    return flattenValue(child, label ? `${label} › ${name}` : name);
  });
}

/** The fields whose values differ between two states of an audit entry. */
export function listChanges(before: unknown, after: unknown): Change[] {
  const beforeTexts = new Map(flattenValue(before, ''));
  const afterTexts = new Map(flattenValue(after, ''));
  return [...new Set([...afterTexts.keys(), ...beforeTexts.keys()])]
    .map((field) => ({ field, before: beforeTexts.get(field), after: afterTexts.get(field) }))
    .filter((change) => change.before !== change.after);
}
