import type { FC, PropsWithChildren } from 'react';
import { createStyleHook, GAP, radius } from '../../../theme';
import { Column, Text } from '../../common';

export const CardFrame: FC<PropsWithChildren<{ caption?: string }>> = ({ caption, children }) => {
  const styles = useStyles();
  return (
    <Column gap={8} testID="data-card" style={[styles.frame, !!caption && styles.captioned]}>
      {caption && (
        <Text variant="caption" color="textSecondary">
          {caption}
        </Text>
      )}
      {children}
    </Column>
  );
};

const useStyles = createStyleHook(colors => ({
  frame: { paddingHorizontal: GAP, borderRadius: radius.input, backgroundColor: colors.background },
  captioned: { paddingVertical: GAP },
}));
