import { useState, type ReactElement, type ReactNode } from 'react';

import { commonStrings } from '@/content/strings/common';

import { Dialog } from './Dialog';
import { PillButton, type PillButtonProps } from './PillButton';

type ConfirmText = { title: string; message: string; confirm: string; dismiss?: string };

type ConfirmDialogProps = {
  text: ConfirmText;
  onConfirm: () => void;
  /** Called on either answer, before `onConfirm`. */
  onClose: () => void;
  children?: ReactNode;
};

/** Asks before a destructive action. */
export function ConfirmDialog({
  text,
  onConfirm,
  onClose,
  children,
}: ConfirmDialogProps): ReactElement {
  function confirmAction(): void {
    onClose();
    onConfirm();
  }

  return (
    <Dialog
      title={text.title}
      message={text.message}
      confirmAction={{ label: text.confirm, variant: 'destructive', onPress: confirmAction }}
      dismissLabel={text.dismiss ?? commonStrings.cancel}
      onDismiss={onClose}
    >
      {children}
    </Dialog>
  );
}

type ConfirmButtonProps = Pick<PillButtonProps, 'icon' | 'variant'> & {
  text: ConfirmText & { label: string };
  onConfirm: () => void;
};

export function ConfirmButton({
  text,
  onConfirm,
  ...buttonProps
}: ConfirmButtonProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <PillButton label={text.label} onPress={() => setIsOpen(true)} {...buttonProps} />
      {isOpen && (
        <ConfirmDialog text={text} onConfirm={onConfirm} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}
