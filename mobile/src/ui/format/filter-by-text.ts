/** Ł has no decomposition in Unicode. */
function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f\s-]/g, '')
    .replaceAll('ł', 'l');
}

/** Keeps the items whose text contains `query`, ignoring case, accents, spaces and hyphens. */
export function filterByText<Item>(
  items: readonly Item[],
  query: string,
  getText: (item: Item) => string,
): Item[] {
  const searchText = normalizeText(query);
  return items.filter((item) => normalizeText(getText(item)).includes(searchText));
}
