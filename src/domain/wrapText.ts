/** Chinese, Japanese and Korean characters take two columns. */
const WIDE_CHARACTER = /[\u2e80-\ud7a3]/;

/** Breaks `text` into lines of at most `columnCount` columns, splitting longer words. */
export const wrapText = (text: string, columnCount: number): string[] => {
  const maxLength = WIDE_CHARACTER.test(text) ? Math.floor(columnCount / 2) : columnCount;
  const pieces = text.match(new RegExp(`\\S{1,${maxLength}}`, 'gu')) ?? [];
  const lines: string[] = [];
  for (const piece of pieces) {
    const lastLine = lines.at(-1);
    if (lastLine !== undefined && lastLine.length + 1 + piece.length <= maxLength) {
      lines[lines.length - 1] = `${lastLine} ${piece}`;
    } else {
      lines.push(piece);
    }
  }
  return lines;
};
