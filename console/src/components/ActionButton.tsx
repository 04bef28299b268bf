import { Button, type ButtonProps } from '@mui/material';
import { type ChangeEvent, type ReactElement, useRef, useState } from 'react';
import { say } from '../services/snacks';

type ActionProps<Input> = Omit<ButtonProps, 'onClick' | 'action'> & {
  label: string;
  /** Said in the snackbar afterwards. A failure is said there instead. */
  done?: string;
  run(input: Input): Promise<unknown>;
};

function useRun<Input>(
  run: (input: Input) => Promise<unknown>,
  done?: string,
): [boolean, (input: Input) => void] {
  const [busy, setBusy] = useState(false);
  function start(input: Input): void {
    setBusy(true);
    void run(input)
      .then(
        () => done && say(done),
        (error: Error) => say(error.message),
      )
      .finally(() => setBusy(false));
  }
  return [busy, start];
}

/** One click, one write. */
export function ActionButton({ label, done, run, ...button }: ActionProps<void>): ReactElement {
  const [busy, start] = useRun(run, done);
  return (
    <Button variant="outlined" size="small" {...button} loading={busy} onClick={() => start()}>
      {label}
    </Button>
  );
}

export function FileButton({
  label,
  done,
  run,
  accept,
  ...button
}: ActionProps<File> & { accept: string }): ReactElement {
  const [busy, start] = useRun(run, done);
  const input = useRef<HTMLInputElement>(null);
  function choose({ target }: ChangeEvent<HTMLInputElement>): void {
    const file = target.files?.[0];
    if (file) start(file);
    // So that the same file, once mended, can be chosen again.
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
