import type { CallInput } from '@rel/domain/api/contract';
import type { downloadRoutes } from '@rel/domain/api/downloads';
import type { ReactElement } from 'react';
import { download } from '../services/download';
import { ActionButton } from './ActionButton';

/** Downloads every row that a list's filters match. */
export function DownloadButton<Key extends keyof typeof downloadRoutes>({
  route,
  input,
}: {
  route: Key;
  input: CallInput<Key>;
}): ReactElement {
  return (
    <ActionButton
      label="Download CSV"
      successMessage="Downloaded. Each download is logged"
      run={() => download(route, input)}
    />
  );
}
