import type { FC } from 'react';
import { StyleSheet } from 'react-native';
import { BULLET, type Paragraph, type TextLine } from '../../../domain/replyText';
import { Column, Row, Text } from '../common';

interface Props {
  paragraphs: Paragraph[];
  /** Spaces the text for a full page, and sets a wholly bold first line as a heading. */
  isArticle?: boolean;
}

const Line: FC<{ line: TextLine }> = ({ line: { marker, spans } }) => {
  const text = (
    <Text selectable>
      {spans.map((span, index) =>
        span.isBold ? (
          <Text key={index} weight="semiBold">
            {span.text}
          </Text>
        ) : (
          span.text
        ),
      )}
    </Text>
  );
  return marker === null ? (
    text
  ) : (
    <Row gap={4} align="flex-start">
      <Text
        color="primary"
        weight="semiBold"
        style={[styles.marker, marker === BULLET && styles.bullet]}
      >
        {marker}
      </Text>
      {text}
    </Row>
  );
};

const getHeading = ({ marker, spans: [span, ...others] }: TextLine): string | undefined =>
  marker === null && span?.isBold && others.length === 0 ? span.text : undefined;

export const ReplyText: FC<Props> = ({ paragraphs, isArticle }) =>
  paragraphs.length > 0 && (
    <Column gap={isArticle ? 22 : 10}>
      {paragraphs.map((lines, paragraphIndex) => (
        <Column key={paragraphIndex} gap={isArticle ? 6 : 3}>
          {lines.map((line, index) =>
            isArticle && index === 0 && getHeading(line) ? (
              <Text key={index} role="heading" variant="heading">
                {getHeading(line)}
              </Text>
            ) : (
              <Line key={index} line={line} />
            ),
          )}
        </Column>
      ))}
    </Column>
  );

const styles = StyleSheet.create({
  marker: { flexShrink: 0, minWidth: 16 },
  bullet: { minWidth: 12, paddingLeft: 2 },
});
