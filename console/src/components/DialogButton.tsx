import { Button, type ButtonProps } from '@mui/material';
import { type ReactElement, type ReactNode, useState } from 'react';

interface DialogButtonProps {
  label: string;
  button?: ButtonProps;
  /** The dialog. It is mounted only while open, so it starts afresh each time. */
  children(onClose: () => void): ReactNode;
}

export function DialogButton({ label, button, children }: DialogButtonProps): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button variant="outlined" size="small" {...button} onClick={() => setOpen(true)}>
        {label}
      </Button>
      {open && children(() => setOpen(false))}
    </>
  );
}
