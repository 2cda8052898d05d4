import { useState, type FC, type PropsWithChildren } from 'react';
import { Image, View } from 'react-native';
import { createStyleHook, GUTTER } from '../../theme';
import { Card, Column, Icon } from '../common';
import { SkeletonBlock } from '../skeletons';

export const ARTWORK_ASPECT_RATIO = 2;

/** A card under a full-width image. An image that fails to load leaves a placeholder. */
export const ArtworkCard: FC<PropsWithChildren<{ imageUrl: string | null; testID?: string }>> = ({
  imageUrl,
  testID,
  children,
}) => {
  const styles = useStyles();
  const [failedUrl, setFailedUrl] = useState<string>();
  return (
    <Card testID={testID} style={styles.card}>
      {imageUrl !== null && (
        <View aria-hidden style={styles.frame}>
          {failedUrl === imageUrl && <Icon name="image-off" size={28} color="textSecondary" />}
          {/* The key keeps a recycled row from showing the previous item's image. */}
          <Image
            key={imageUrl}
            source={{ uri: imageUrl }}
            onError={() => setFailedUrl(imageUrl)}
            style={styles.image}
          />
        </View>
      )}
      <Column style={styles.body}>{children}</Column>
    </Card>
  );
};

export const ArtworkCardsSkeleton: FC = () => {
  const styles = useStyles();
  return [0, 1].map(index => (
    <Card key={index} style={styles.card}>
      <View style={styles.frame} />
      <Column gap={10} style={styles.body}>
        <SkeletonBlock width="60%" height={16} />
        <SkeletonBlock width="85%" height={12} />
        <SkeletonBlock height={64} borderRadius={12} />
        <SkeletonBlock height={44} borderRadius={22} />
      </Column>
    </Card>
  ));
};

const useStyles = createStyleHook(colors => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  frame: {
    aspectRatio: ARTWORK_ASPECT_RATIO,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.muted,
  },
  image: { position: 'absolute', width: '100%', height: '100%' },
  body: { padding: GUTTER, paddingTop: 14 },
}));
