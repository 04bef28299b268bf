import { type ReactElement, useState } from 'react';
import { Linking, StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { usePalette } from '../../../hooks/usePalette';
import type { CachedProject } from '../../../hooks/useProject';
import { openDirections } from '../../../services/directions';
import { serverUrl } from '../../../services/origin';
import { OFFLINE_MESSAGE, useConnection } from '../../../stores/connection';
import { showSnackbar } from '../../../stores/snackbar';
import { RADIUS, SPACE } from '../../../styles/theme';
import { Touchable } from '../parts/Touchable';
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
    <Touchable
      role={checked === undefined ? 'button' : 'checkbox'}
      aria-checked={checked}
      onPress={onPress}
      style={[styles.tile, { backgroundColor }]}
    >
      <Icon name={icon} color={color} />
      <Text variant="labelMedium" style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

function openBrochure(path: string): void {
  if (!useConnection.getState().online) return showSnackbar(OFFLINE_MESSAGE);
  Linking.openURL(serverUrl(path)).catch(() => showSnackbar('No app on this phone opens the brochure'));
}

export function ActionTiles({ project }: { project: CachedProject }): ReactElement {
  const [sharing, setSharing] = useState(false);
  const picked = useIsShortlisted(project.id);
  const { brochure } = project;
  return (
    <Row wrap style={styles.tiles}>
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
    </Row>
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
