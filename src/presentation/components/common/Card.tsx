import { Children, Fragment, type FC, type PropsWithChildren } from 'react';
import { View, type ViewProps } from 'react-native';
import { brandColors, createStyleHook, GAP, GUTTER, radius } from '../../theme';
import { Gradient } from './Gradient';
import { Touchable } from './Touchable';

interface Props extends ViewProps {
  onPress?(): void;
  isHighlighted?: boolean;
}

const Surface: FC<Props> = ({ onPress, ...props }) =>
  onPress ? <Touchable onPress={onPress} {...props} /> : <View {...props} />;

export const Card: FC<Props> = ({ isHighlighted, style, ...props }) => {
  const styles = useStyles();
  return <Surface {...props} style={[styles.card, isHighlighted && styles.highlighted, style]} />;
};

/** Text inside it uses the colours `onGradient` and `onGradientSecondary`. */
export const GradientCard: FC<Props> = ({ children, style, ...props }) => {
  const styles = useStyles();
  return (
    <Surface {...props} style={[styles.gradientCard, style]}>
      <Gradient colors={brandColors.gradient} />
      {children}
    </Surface>
  );
};

const Divider: FC = () => <View style={useStyles().divider} />;

/** A card of rows with a divider between them. */
export const RowGroup: FC<PropsWithChildren> = ({ children }) => {
  const styles = useStyles();
  return (
    <Card style={styles.rowGroup}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
};

/** One row of a virtualised list, drawn so that the rows together look like a `RowGroup`. */
export const RowGroupItem: FC<PropsWithChildren<{ index: number; count: number }>> = ({
  index,
  count,
  children,
}) => {
  const styles = useStyles();
  const isLast = index === count - 1;
  return (
    <View style={[styles.item, index === 0 && styles.firstItem, isLast && styles.lastItem]}>
      {children}
      {!isLast && <Divider />}
    </View>
  );
};

const useStyles = createStyleHook(colors => ({
  card: {
    gap: GAP,
    padding: GUTTER,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  highlighted: { borderColor: colors.primary, borderWidth: 2, padding: GUTTER - 1 },
  gradientCard: {
    gap: 2,
    padding: 18,
    borderRadius: radius.gradientCard,
    overflow: 'hidden',
    backgroundColor: brandColors.gradient[0],
  },
  divider: { height: 1, backgroundColor: colors.border },
  rowGroup: { gap: 0, paddingVertical: 0 },
  item: {
    paddingHorizontal: GUTTER,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstItem: {
    borderTopWidth: 1,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  lastItem: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radius.card,
    borderBottomRightRadius: radius.card,
  },
}));
