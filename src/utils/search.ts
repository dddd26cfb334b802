const COMBINING_MARKS = /[\u0300-\u036f]/g;

/** Folds case and accents without a locale, so that `link` equals `LINK` under Turkish rules too. */
function normalizeSearchText(text: string): string {
  return text
    .normalize('NFKD')
    .toLowerCase()
    .replace(COMBINING_MARKS, '')
    .replace(/ı/g, 'i')
    .replace(/đ/g, 'd')
    .trim();
}

export function matchesSearch(query: string, ...fields: string[]): boolean {
  const normalizedQuery = normalizeSearchText(query);
  return fields.some((field) => normalizeSearchText(field).includes(normalizedQuery));
}

/** Returns the items that match `query`: exact matches first, then prefixes, then substrings. */
export function searchItems<Item>(
  items: readonly Item[],
  query: string,
  getFields: (item: Item) => string[],
): readonly Item[] {
  const normalizedQuery = normalizeSearchText(query);
  if (normalizedQuery === '') return items;

  const exactMatches: Item[] = [];
  const prefixMatches: Item[] = [];
  const substringMatches: Item[] = [];
  for (const item of items) {
    const fields = getFields(item).map(normalizeSearchText);
    if (fields.includes(normalizedQuery)) exactMatches.push(item);
    else if (fields.some((field) => field.startsWith(normalizedQuery))) prefixMatches.push(item);
    else if (fields.some((field) => field.includes(normalizedQuery))) substringMatches.push(item);
  }
  return [...exactMatches, ...prefixMatches, ...substringMatches];
}
