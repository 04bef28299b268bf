import { Button } from '@mui/material';
import { countOf } from '@rel/domain/rules/text';
import { type ReactElement, useRef, useState } from 'react';
import { useApiMutation } from '../../hooks/useApi';
import { showSnackbar } from '../../services/snackbar';

const LABEL = 'Add photos';

interface AddPhotosProps {
  projectId: string;
  accept: string;
  /** Gets a line for each file that was not added. */
  onRefused(refusals: string[]): void;
}

/** Sends the chosen files one after another, so that they keep their order and a bad one stops no other. */
export function AddPhotosButton({ projectId, accept, onRefused }: AddPhotosProps): ReactElement {
  const add = useApiMutation('POST /ops/projects/{id}/pictures');
  const picker = useRef<HTMLInputElement>(null);
  const [progress, setProgress] = useState<string>();

  async function addAll(files: File[]): Promise<void> {
    const refusals: string[] = [];
    onRefused([]);
    for (const [index, file] of files.entries()) {
      setProgress(`Adding ${index + 1} of ${files.length}`);
      await add
        .mutateAsync({ params: { id: projectId }, file })
        .catch((error: Error) => refusals.push(`${file.name} was not added. ${error.message}`));
    }
    setProgress(undefined);
    onRefused(refusals);
    const added = countOf(files.length - refusals.length, 'photo');
    showSnackbar(refusals.length ? `${added} of ${files.length} added` : `${added} added`);
  }

  return (
    <>
      <Button
        variant="outlined"
        size="small"
        loading={Boolean(progress)}
        loadingPosition="start"
        onClick={() => picker.current?.click()}
      >
        {progress ?? LABEL}
      </Button>
      <input
        ref={picker}
        hidden
        multiple
        type="file"
        aria-label={LABEL}
        accept={accept}
        onChange={({ target }) => {
          if (target.files?.length) void addAll([...target.files]);
          // Reset, or choosing the same files again would fire no change event.
          target.value = '';
        }}
      />
    </>
  );
}
