import {
  BottomSheetBackdrop,
  BottomSheetModal,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { useEffect, useRef, type FC, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ANIMATION_DURATION_MS } from '../../../constants/timing';
import { useBackHandler } from '../../hooks/useBackHandler';
import { createStyleHook, GUTTER, radius } from '../../theme';
import { IconButton, Row, Text } from '../common';

export interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose(): void;
}

const ANIMATION = { duration: ANIMATION_DURATION_MS };

const Backdrop: FC<BottomSheetBackdropProps> = props => (
  <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} accessible={false} />
);

const Handle: FC = () => <View style={useStyles().handle} />;

const Background: FC = () => <View style={useStyles().background} />;

/** Presents a modal sheet while `isOpen`. Without `snapPoints` it takes its content's height. */
export const SheetFrame: FC<
  PropsWithChildren<Omit<SheetProps, 'title'> & { snapPoints?: string[] }>
> = ({ isOpen, onClose, snapPoints, children }) => {
  const insets = useSafeAreaInsets();
  const modal = useRef<BottomSheetModal>(null);
  // Dismissing a modal that is not presented makes the library ignore the next `present`.
  const isPresented = useRef(false);

  useEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      isPresented.current = true;
      modal.current?.present();
    } else if (isPresented.current) {
      modal.current?.dismiss();
    }
  }, [isOpen]);
  useBackHandler(isOpen, onClose);

  const handleDismiss = () => {
    isPresented.current = false;
    if (isOpen) {
      onClose();
    }
  };

  return (
    <BottomSheetModal
      ref={modal}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={ANIMATION}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Handle}
      enableDynamicSizing={!snapPoints}
      snapPoints={snapPoints}
      keyboardBehavior={snapPoints ? 'extend' : 'interactive'}
      stackBehavior="push"
      topInset={insets.top}
      onDismiss={handleDismiss}
    >
      {children}
    </BottomSheetModal>
  );
};

export const SheetHeader: FC<Omit<SheetProps, 'isOpen'>> = ({ title, onClose }) => {
  const { t } = useTranslation();
  return (
    <Row>
      <Text role="heading" variant="metric" fill>
        {title}
      </Text>
      <IconButton icon="x" label={t('common.close')} onPress={onClose} />
    </Row>
  );
};

export const useSheetPadding = () => ({
  paddingHorizontal: GUTTER,
  paddingBottom: useSafeAreaInsets().bottom + GUTTER,
});

const useStyles = createStyleHook(colors => ({
  handle: {
    alignSelf: 'center',
    width: 38,
    height: 4,
    marginVertical: 9,
    borderRadius: 2,
    backgroundColor: colors.border,
  },
  background: {
    position: 'absolute',
    inset: 0,
    pointerEvents: 'none',
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    backgroundColor: colors.surface,
    boxShadow: `0 -4px 24px ${colors.shadow}`,
  },
}));
