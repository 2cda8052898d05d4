/** Breaks `text` into lines of at most `maxLength` characters, splitting longer words. */
export const wrapText = (text: string, maxLength: number): string[] => {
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
