function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();
}

/** `matchesSearch` for a long list: `searchText` is normalised once. */
export function createSearchMatcher(
  searchText: string,
): (text: string) => boolean {
  const words = normalizeText(searchText).split(/\s+/);
  return text => {
    const normalizedText = normalizeText(text);
    return words.every(word => normalizedText.includes(word));
  };
}

/** Whether `text` contains every word of `searchText`, ignoring case and accents. */
export function matchesSearch(text: string, searchText: string): boolean {
  return createSearchMatcher(searchText)(text);
}
