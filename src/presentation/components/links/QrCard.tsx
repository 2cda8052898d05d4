import type { FC } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import type { LinkSummary } from '../../../data/api';
import { useAction } from '../../hooks/useAction';
import { useServices } from '../../hooks/useServices';
import { useSharing } from '../../hooks/useSharing';
import { useSvgExport } from '../../hooks/useSvgExport';
import { brandColors, radius } from '../../theme';
import { Button, Card, Row, showToast } from '../common';
import { LinkAddress } from './LinkAddress';
import { QrImage } from './QrImage';

const CODE_SIZE = 184;

export const QrCard: FC<{ link: LinkSummary }> = ({ link }) => {
  const { t } = useTranslation();
  const { clipboard, files, share } = useServices();
  const { warning, buildMessage, getLinkContent } = useSharing();
  const [image, exportImage] = useSvgExport(`tributary-qr-${link.code}.png`);

  const saveImage = useAction(async () => {
    if ((await files.saveImage(await exportImage())) === 'saved') {
      showToast(t('links.detail.qrSaved'));
    }
  });

  // Messengers drop the text that accompanies an image, so the caption goes to the clipboard.
  const shareImage = useAction(async () => {
    const file = await exportImage();
    await clipboard.setText(buildMessage(getLinkContent(link)));
    showToast(t('links.detail.captionCopied'), 'info');
    await share.shareFile(file);
  });

  return (
    <Card>
      <QrImage
        ref={image}
        url={link.url}
        affiliateLabel={t('compliance.affiliateLabel')}
        warning={warning.standard}
      />
      <View
        accessible
        role="img"
        aria-label={t('links.detail.qrLabel', { url: link.url })}
        style={styles.code}
      >
        <QRCode value={link.url} size={CODE_SIZE} color={brandColors.qrForeground} />
      </View>
      <LinkAddress link={link} align="center" />
      <Row gap={8}>
        <Button
          fill
          size="small"
          variant="tinted"
          icon="download"
          label={t('links.detail.saveQr')}
          onPress={saveImage.run}
        />
        <Button
          fill
          size="small"
          variant="tinted"
          icon="image"
          label={t('links.detail.shareQr')}
          onPress={shareImage.run}
        />
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  code: {
    alignSelf: 'center',
    padding: 22,
    borderRadius: radius.card,
    backgroundColor: brandColors.qrBackground,
  },
});
