import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from './Banner';
import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { Sheet } from './Sheet';
import { Text } from './Text';

interface ConfirmSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onClosed?: () => void;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** The sheet stays open, so that it can show `isPending` and `error`. */
  onConfirm: () => void;
  isDestructive?: boolean;
  isPending?: boolean;
  error?: string;
  children?: ReactNode;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  onConfirm,
  isDestructive = false,
  isPending = false,
  error,
  children,
  ...sheetProps
}: ConfirmSheetProps) {
  const { t } = useTranslation();
  return (
    <Sheet {...sheetProps}>
      {message ? <Text color="textSecondary">{message}</Text> : null}
      {children}
      {error ? <Banner tone="danger" message={error} /> : null}
      <ButtonRow>
        <Button variant="secondary" label={cancelLabel ?? t('cancel')} onPress={sheetProps.onClose} />
        <Button
          variant={isDestructive ? 'danger' : 'primary'}
          label={confirmLabel}
          isPending={isPending}
          onPress={() => sheetProps.isOpen && onConfirm()}
        />
      </ButtonRow>
    </Sheet>
  );
}
