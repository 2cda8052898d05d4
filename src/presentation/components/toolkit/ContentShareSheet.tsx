import { type FC, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentItem, LinkSummary } from '../../../data/api';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSharing } from '../../hooks/useSharing';
import { useSvgExport } from '../../hooks/useSvgExport';
import { createStyleHook, GAP, radius } from '../../theme';
import { Button, Notice, Row, Text } from '../common';
import { Sheet, type SheetProps } from '../sheets';
import { ShareImage } from './ShareImage';
import { useDownloadedImage } from './useDownloadedImage';

interface Props extends Omit<SheetProps, 'title'> {
  item: ContentItem;
  link: LinkSummary;
}

interface ImagePostProps {
  imageUrl: string;
  url: string;
  message: string;
  warning: string;
}

/** `children` appear between the image and its button. */
const ImagePost: FC<PropsWithChildren<ImagePostProps>> = ({
  imageUrl,
  message,
  children,
  ...printedText
}) => {
  const { t } = useTranslation();
  const { clipboard, share } = useServices();
  const download = useDownloadedImage(imageUrl);
  const [svg, exportImage] = useSvgExport('post.png');

  const shareImage = useAction(async () => {
    const file = await exportImage();
    await clipboard.setText(message);
    await share.shareFile(file);
  });

  if (download.status === 'failed') {
    return (
      <>
        <Notice tone="warning" icon="image-off" message={t('toolkit.content.imageFailed')} />
        {children}
      </>
    );
  }
  return (
    <>
      <ShareImage
        ref={svg}
        artworkUri={download.status === 'ready' ? download.uri : null}
        {...printedText}
      />
      {children}
      <Notice icon="clipboard-paste" message={t('toolkit.content.shareImageHint')} />
      <Button
        icon="share-2"
        label={t('toolkit.content.shareImage')}
        isLoading={download.status === 'loading' || shareImage.isRunning}
        onPress={shareImage.run}
      />
    </>
  );
};

/** Shows exactly what will be sent. `children` choose the link. */
export const ContentShareSheet: FC<PropsWithChildren<Props>> = ({
  item,
  link,
  children,
  ...sheet
}) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { buildMessage, shareMessage, warning } = useSharing();
  const content = { text: item.caption, url: link.url };
  const message = buildMessage(content);
  const caption = (
    <>
      <Row justify="space-between" style={styles.captionHeader}>
        <Text variant="secondary" weight="semiBold" style={styles.captionLabel}>
          {t('toolkit.content.message')}
        </Text>
        {children}
      </Row>
      <Text variant="secondary" testID="content-message" style={styles.message}>
        {message}
      </Text>
    </>
  );
  return (
    <Sheet {...sheet} title={t('toolkit.content.shareTitle')}>
      {item.imageUrl === null ? (
        caption
      ) : (
        <ImagePost
          key={item.imageUrl}
          imageUrl={item.imageUrl}
          url={link.url}
          message={message}
          warning={warning.standard}
        >
          {caption}
        </ImagePost>
      )}
      <Button
        variant={item.imageUrl === null ? 'primary' : 'outline'}
        label={t('toolkit.content.shareText')}
        onPress={() => shareMessage(content)}
      />
    </Sheet>
  );
};

const useStyles = createStyleHook(colors => ({
  captionHeader: { marginBottom: -6 },
  captionLabel: { flexShrink: 0 },
  message: { padding: GAP, borderRadius: radius.input, backgroundColor: colors.background },
}));
