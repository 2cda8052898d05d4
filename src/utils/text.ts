const normalizeForSearch = (text: string): string =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/’/g, "'")
    .toLowerCase();

/** True when every word of `search` occurs in `fields`, ignoring case and accents. */
export const matchesSearch = (search: string, fields: (string | null)[]): boolean => {
  const text = normalizeForSearch(fields.join(' '));
  return normalizeForSearch(search)
    .split(/\s+/)
    .every(word => text.includes(word));
};

/** Counts code points, as the server does. */
export const countCharacters = (text: string): number => [...text].length;

export const getInitials = (name: string): string =>
  name
    .trim()
    .split(/\s+/)
    .slice(0, 2)
    .map(word => [...word][0] ?? '')
    .join('')
    .toUpperCase();
