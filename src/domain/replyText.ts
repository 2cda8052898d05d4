export interface TextSpan {
  text: string;
  isBold: boolean;
}

export interface TextLine {
  /** `•` or a number such as `2.` for a list item, else null. */
  marker: string | null;
  spans: TextSpan[];
}

/** Consecutive lines; a blank line separates two paragraphs. */
export type Paragraph = TextLine[];

export const BULLET = '•';
const LIST_ITEM = /^\s*(?:[-*•]|(\d{1,2})[.)])\s+(.*)$/;
const BOLD_SPAN = /\*\*(?=\S)(.*?\S)\*\*/;
const UNCLOSED_BOLD_SPAN = /\*\*(?=\S)(.*)$/;
/** A last line that may still become a list item, or trailing asterisks that may become `**`. */
const UNFINISHED_MARKER = /(?:^|\n)[ \t]*(?:[-*•]|\d{1,2}[.)]?)[ \t]*$|\*+$/;

/** `split` puts each captured group at an odd index. */
const splitSpans = (text: string, pattern: RegExp): TextSpan[] =>
  text.split(pattern).map((part, index) => ({ text: part, isBold: index % 2 === 1 }));

const parseLine = (line: string, isUnfinished: boolean): TextLine => {
  const [, number, itemText] = LIST_ITEM.exec(line) ?? [];
  const listMarker = number ? `${number}.` : BULLET;
  const spans = splitSpans(itemText ?? line, BOLD_SPAN).flatMap((span, index, all) =>
    isUnfinished && index === all.length - 1 ? splitSpans(span.text, UNCLOSED_BOLD_SPAN) : [span],
  );
  return {
    marker: itemText === undefined ? null : listMarker,
    spans: spans.filter(span => span.text !== ''),
  };
};

/**
 * Interprets `**bold**` and list items; everything else stays text. With `isPartial` the text may
 * end inside a marker, which is hidden, or inside a bold span, which is already shown as bold.
 */
export const parseReplyText = (text: string, { isPartial = false } = {}): Paragraph[] => {
  const paragraphs = (isPartial ? text.replace(UNFINISHED_MARKER, '') : text)
    .trim()
    .split(/\n\s*\n/)
    .filter(paragraph => paragraph !== '');
  return paragraphs.map((paragraph, paragraphIndex) =>
    paragraph.split('\n').map((line, lineIndex, lines) => {
      const isLastLine = paragraphIndex === paragraphs.length - 1 && lineIndex === lines.length - 1;
      return parseLine(line.trim(), isPartial && isLastLine);
    }),
  );
};

const formatLine = ({ marker, spans }: TextLine): string =>
  (marker ? `${marker} ` : '') + spans.map(span => span.text).join('');

/** For the clipboard and screen readers. */
export const formatPlainText = (paragraphs: Paragraph[]): string =>
  paragraphs.map(lines => lines.map(formatLine).join('\n')).join('\n\n');
