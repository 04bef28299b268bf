import { Button, type ButtonProps } from '@mui/material';
import { type ChangeEvent, type ReactElement, useRef, useState } from 'react';
import { describeFailure } from '../hooks/useFieldLabel';
import { ignoreClicksBriefly } from '../services/clickGuard';
import { showSnackbar } from '../services/snackbar';

type ActionProps<Input> = Omit<ButtonProps, 'onClick' | 'action'> & {
  label: string;
  /** Shown in the snackbar on success. An error is shown there instead. */
  successMessage?: string;
  run(input: Input): Promise<unknown>;
};

function useAction<Input>(
  run: (input: Input) => Promise<unknown>,
  successMessage?: string,
): [boolean, (input: Input) => void] {
  const [busy, setBusy] = useState(false);
  function start(input: Input): void {
    setBusy(true);
    void run(input)
      .then(
        () => successMessage && showSnackbar(successMessage),
        (error: Error) => showSnackbar(describeFailure(error)),
      )
      .finally(() => setBusy(false));
  }
  return [busy, start];
}

/** A button that runs one request and reports its result in the snackbar. */
export function ActionButton({ label, successMessage, run, ...button }: ActionProps<void>): ReactElement {
  const [busy, start] = useAction(run, successMessage);
  return (
    <Button
      variant="outlined"
      size="small"
      {...button}
      loading={busy}
      onClick={({ currentTarget }) => {
        // A quick reply would enable it again in time for a double click's second half.
        ignoreClicksBriefly(currentTarget);
        start();
      }}
    >
      {label}
    </Button>
  );
}

export function FileButton({
  label,
  successMessage,
  run,
  accept,
  ...button
}: ActionProps<File> & { accept: string }): ReactElement {
  const [busy, start] = useAction(run, successMessage);
  const input = useRef<HTMLInputElement>(null);
  function choose({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) start(file);
    // Reset, or choosing the same file again would fire no change event.
    target.value = '';
  }
  return (
    <>
      <Button
        variant="outlined"
        size="small"
        {...button}
        loading={busy}
        onClick={() => input.current?.click()}
      >
        {label}
      </Button>
      <input ref={input} hidden type="file" aria-label={label} accept={accept} onChange={choose} />
    </>
  );
}
