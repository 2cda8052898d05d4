import type { FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { ContentItem, LinkSummary } from '../../../data/api';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSharing } from '../../hooks/useSharing';
import { useSvgExport } from '../../hooks/useSvgExport';
import { createStyleHook, GAP, radius } from '../../theme';
import { Button, Notice, Row, showToast, Text } from '../common';
import { Sheet, type SheetProps } from '../sheets';
import { ShareImage } from './ShareImage';
import { useDownloadedImage } from './useDownloadedImage';

type PostProps = PropsWithChildren<{ item: ContentItem; link: LinkSummary }>;

const Post: FC<PostProps> = ({ item, link, children }) => {
  const { t } = useTranslation();
  const styles = useStyles();
  const { clipboard, share } = useServices();
  const { buildMessage, shareMessage, warning } = useSharing();
  const [svg, exportImage] = useSvgExport('post.png');
  const download = useDownloadedImage(item.imageUrl);
  const hasImage = download.status === 'loading' || download.status === 'ready';
  const content = { text: item.caption, url: link.url };
  const message = buildMessage(content);

  // Messengers drop the text that accompanies an image, so the caption goes to the clipboard.
  const shareImage = useAction(async () => {
    const file = await exportImage();
    await clipboard.setText(message);
    showToast(t('toolkit.content.copied'));
    await share.shareFile(file);
  });

  return (
    <>
      {download.status === 'failed' && (
        <Notice tone="warning" icon="image-off" message={t('toolkit.content.imageFailed')} />
      )}
      {hasImage && (
        <ShareImage ref={svg} artworkUri={download.uri} url={link.url} warning={warning.standard} />
      )}
      <Row justify="space-between" style={styles.captionHeader}>
        <Text variant="secondary" weight="semiBold" style={styles.captionLabel}>
          {t('toolkit.content.message')}
        </Text>
        {children}
      </Row>
      <Text variant="secondary" testID="content-message" style={styles.message}>
        {message}
      </Text>
      <Row gap={8}>
        <Button
          fill
          variant={hasImage ? 'outline' : 'primary'}
          label={t('toolkit.content.shareText')}
          onPress={() => shareMessage(content)}
        />
        {hasImage && (
          <Button
            fill
            icon="share-2"
            label={t('toolkit.content.shareImage')}
            isLoading={download.status === 'loading' || shareImage.isRunning}
            onPress={shareImage.run}
          />
        )}
      </Row>
      {hasImage && (
        <Text variant="caption" color="textSecondary" align="center">
          {t('toolkit.content.shareImageHint')}
        </Text>
      )}
    </>
  );
};

/** Shows exactly what will be sent. `children` choose the link. */
export const ContentShareSheet: FC<PostProps & Omit<SheetProps, 'title'>> = ({
  isOpen,
  onClose,
  ...post
}) => {
  const { t } = useTranslation();
  return (
    <Sheet title={t('toolkit.content.shareTitle')} isOpen={isOpen} onClose={onClose}>
      <Post key={post.item.id} {...post} />
    </Sheet>
  );
};

const useStyles = createStyleHook(colors => ({
  captionHeader: { marginBottom: -6 },
  captionLabel: { flexShrink: 0 },
  message: { padding: GAP, borderRadius: radius.input, backgroundColor: colors.background },
}));
