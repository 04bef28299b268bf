import { Dialog, DialogContent, DialogTitle } from '@mui/material';
import { type MouseEvent, type ReactElement, useEffect } from 'react';
import { useDialogOpen } from '../services/dialogs';
import { Form, type FormProps } from './Form';

interface FormDialogProps extends Omit<FormProps, 'onCancel'> {
  title: string;
  /** Whether anything was typed. */
  dirty: boolean;
  onClose(): void;
}

export function FormDialog({ title, dirty, onClose, ...form }: FormDialogProps): ReactElement {
  useEffect(() => {
    useDialogOpen.setState(true, true);
    return () => useDialogOpen.setState(false, true);
  }, []);
  // A stray click or Escape must not discard what was typed, nor a double click close what it opened.
  function dismiss({ detail: clickCount }: MouseEvent): void {
    if (!dirty && clickCount < 2) onClose();
  }
  return (
    <Dialog open fullWidth onClose={dismiss}>
      <DialogTitle>{title}</DialogTitle>
      <DialogContent>
        <Form {...form} onCancel={onClose} />
      </DialogContent>
    </Dialog>
  );
}
