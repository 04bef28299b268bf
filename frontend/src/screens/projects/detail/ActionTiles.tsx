import { type ReactElement, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Line } from '../../../components/common/Line';
import { Words } from '../../../components/common/Words';
import { usePalette } from '../../../hooks/usePalette';
import type { KnownProject } from '../../../hooks/useProject';
import { openDirections } from '../../../services/directions';
import { serverUrl } from '../../../services/origin';
import { OFFLINE_MESSAGE, useConnection } from '../../../stores/connection';
import { say } from '../../../stores/snacks';
import { RADIUS, SPACE } from '../../../styles/theme';
import { Tap } from '../parts/Tap';
import { toggleShortlisted, useIsShortlisted } from '../shortlist';
import { ShareSheet } from './ShareSheet';

interface TileProps {
  icon: IconName;
  label: string;
  onPress(): void;
  /** Makes it a checkbox. */
  checked?: boolean;
}

function Tile({ icon, label, onPress, checked }: TileProps): ReactElement {
  const palette = usePalette();
  const [backgroundColor, color] = checked
    ? [palette.primary, palette.onPrimary]
    : [palette.primaryTint, palette.primaryText];
  return (
    <Tap
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.tile, { backgroundColor }]}
    >
      <Icon name={icon} color={color} />
      <Words variant="labelMedium" style={[styles.label, { color }]}>
        {label}
      </Words>
    </Tap>
  );
}

function openBrochure(path: string): void {
  if (!useConnection.getState().online) return say(OFFLINE_MESSAGE);
  Linking.openURL(serverUrl(path)).catch(() => say('No app on this phone opens the brochure'));
}

export function ActionTiles({ project }: { project: KnownProject }): ReactElement {
  const [sharing, setSharing] = useState(false);
  const picked = useIsShortlisted(project.id);
  const { brochure } = project;
  return (
    <Line wrap style={styles.tiles}>
      <Tile icon="directions" label="Directions" onPress={() => void openDirections(project)} />
      <Tile icon="share-variant" label="Share" onPress={() => setSharing(true)} />
      {brochure ? (
        <Tile icon="file-document-outline" label="Brochure" onPress={() => openBrochure(brochure)} />
      ) : null}
      <Tile
        icon={picked ? 'check' : 'compare-horizontal'}
        label="Compare"
        checked={picked}
        onPress={() => toggleShortlisted(project)}
      />
      {sharing && <ShareSheet project={project} onClose={() => setSharing(false)} />}
    </Line>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    minWidth: 64,
    flexDirection: 'column',
    borderRadius: RADIUS.card,
    paddingVertical: SPACE.sm,
  },
  label: { letterSpacing: 0 },
});
