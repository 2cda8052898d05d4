import type { ComponentProps, FC, PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Text } from '../common';
import { Sheet } from './Sheet';
import type { SheetProps } from './SheetFrame';

interface Props extends SheetProps {
  message: string;
  confirm: ComponentProps<typeof Button>;
  cancelLabel?: string;
}

/** `children` appear above the message. */
export const ConfirmSheet: FC<PropsWithChildren<Props>> = ({
  message,
  confirm,
  cancelLabel,
  children,
  ...sheet
}) => {
  const { t } = useTranslation();
  return (
    <Sheet {...sheet}>
      {children}
      <Text color="textSecondary">{message}</Text>
      <Button {...confirm} />
      <Button variant="outline" label={cancelLabel ?? t('common.cancel')} onPress={sheet.onClose} />
    </Sheet>
  );
};
