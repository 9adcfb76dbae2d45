import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'footer' | 'children'> {
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isPending?: boolean;
  onConfirm(): void;
  /** Shown below the message, such as a failure notice. */
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isPending,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      <Text>{message}</Text>
      {children}
      <Button
        variant={isDestructive ? 'danger' : 'filled'}
        label={confirmLabel}
        isLoading={isPending}
        onPress={onConfirm}
      />
      <Button
        variant="tonal"
        label={cancelLabel ?? t('actions.cancel')}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
