import { Alert, Box, DialogContentText, Link, Stack, Typography } from '@mui/material';
import { smallPicture } from '@rel/domain/rules/projects';
import type { StaffProject } from '@rel/domain/schemas/project';
import { type ReactElement, type ReactNode, useState } from 'react';
import { z } from 'zod';
import { ActionButton, FileButton } from '../../components/ActionButton';
import { FormDialogButton } from '../../components/FormDialogButton';
import { Section } from '../../components/Page';
import { useApiMutation } from '../../hooks/useApi';
import { AddPhotosButton } from './AddPhotosButton';

const PICTURE_TYPES = 'image/jpeg,image/png,image/webp';

interface ProjectFile {
  projectId: string;
  path: string;
  caption: string;
}

function RemoveButton({ projectId, path, caption }: ProjectFile): ReactElement {
  const remove = useApiMutation('DELETE /ops/projects/{id}/files/{name}');
  return (
    <FormDialogButton
      label="Remove"
      title={`Remove: ${caption}`}
      successMessage="Removed"
      button={{ variant: 'text' }}
      schema={z.object({})}
      defaults={{}}
      send={() =>
        remove.mutateAsync({ params: { id: projectId, name: path.slice(path.lastIndexOf('/') + 1) } })
      }
    >
      {() => <DialogContentText>The file is deleted for good.</DialogContentText>}
    </FormDialogButton>
  );
}

function Picture({ children, ...file }: ProjectFile & { children?: ReactNode }): ReactElement {
  return (
    <Stack role="group" aria-label={file.caption} sx={{ width: 220, gap: 0.5 }}>
      <Link href={file.path} target="_blank" aria-label={`Open ${file.caption}`}>
        <Box
          component="img"
          src={smallPicture(file.path)}
          alt=""
          sx={{ display: 'block', width: 1, aspectRatio: '3 / 2', objectFit: 'cover', borderRadius: 1 }}
        />
      </Link>
      <Typography variant="body2">{file.caption}</Typography>
      <Stack direction="row">
        {children}
        <RemoveButton {...file} />
      </Stack>
    </Stack>
  );
}

function Gallery({ empty, children }: { empty: string; children: ReactElement[] }): ReactElement {
  if (!children.length) return <Typography color="textSecondary">{empty}</Typography>;
  return (
    <Stack direction="row" sx={{ gap: 2, flexWrap: 'wrap' }}>
      {children}
    </Stack>
  );
}

export function MediaSections({ project }: { project: StaffProject }): ReactElement {
  const { id, photos, floor_plans, brochure, configurations } = project;
  const params = { id };
  const [refusals, setRefusals] = useState<string[]>([]);
  const add = useApiMutation('POST /ops/projects/{id}/pictures');
  const order = useApiMutation('PUT /ops/projects/{id}/photo-order');
  const setBrochure = useApiMutation('PUT /ops/projects/{id}/brochure');

  const planButton = (floor_plan: string): ReactElement => (
    <FileButton
      key={floor_plan}
      label={`Add for ${floor_plan}`}
      successMessage="Picture added"
      accept={PICTURE_TYPES}
      run={(file) => add.mutateAsync({ params, query: { floor_plan }, file })}
    />
  );
  const moveButton = (label: string, path: string, position: number): ReactElement => {
    const others = photos.filter((other) => other !== path);
    const body = { photos: [...others.slice(0, position), path, ...others.slice(position)] };
    return (
      <ActionButton
        label={label}
        variant="text"
        disabled={position < 0 || position >= photos.length}
        run={() => order.mutateAsync({ params, body })}
      />
    );
  };
  const brochureButton = (
    <FileButton
      label={brochure ? 'Replace the brochure' : 'Add a brochure'}
      successMessage="Brochure saved"
      accept="application/pdf"
      run={(file) => setBrochure.mutateAsync({ params, file })}
    />
  );

  return (
    <>
      <Section
        title="Photos"
        actions={<AddPhotosButton projectId={id} accept={PICTURE_TYPES} onRefused={setRefusals} />}
      >
        {refusals.length > 0 && (
          <Alert severity="error" onClose={() => setRefusals([])}>
            {refusals.map((refusal, index) => (
              <div key={index}>{refusal}</div>
            ))}
          </Alert>
        )}
        <Gallery empty="No photos yet. The first is the cover of the project's card and its offers.">
          {photos.map((path, index) => (
            <Picture key={path} projectId={id} path={path} caption={index ? `Photo ${index + 1}` : 'Cover'}>
              {moveButton('Earlier', path, index - 1)}
              {moveButton('Later', path, index + 1)}
            </Picture>
          ))}
        </Gallery>
      </Section>
      <Section
        title="Floor plans"
        actions={[...new Set(configurations.map(({ type }) => type))].map(planButton)}
      >
        <Gallery empty="No floor plans yet.">
          {floor_plans.map(({ path, type }) => (
            <Picture key={path} projectId={id} path={path} caption={`${type} floor plan`} />
          ))}
        </Gallery>
      </Section>
      <Section title="Brochure" actions={brochureButton}>
        {brochure ? (
          <Stack direction="row" sx={{ gap: 2, alignItems: 'center' }}>
            <Link href={brochure} target="_blank">
              Open the brochure
            </Link>
            <RemoveButton projectId={id} path={brochure} caption="Brochure" />
          </Stack>
        ) : (
          <Typography color="textSecondary">No brochure yet. It is a PDF of at most 20 MB.</Typography>
        )}
      </Section>
    </>
  );
}
