import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { usePalette } from '../../../hooks/usePalette';
import type { CachedProject } from '../../../hooks/useProject';
import { openDirections } from '../../../services/directions';
import { toggleShortlisted, useIsShortlisted } from '../../../stores/shortlist';
import { RADIUS, SPACE } from '../../../styles/theme';
import { isSoldOut } from '../format';
import { Touchable } from '../parts/Touchable';
import { openBrochure } from './openBrochure';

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

export type BuyerAction = 'cost' | 'send' | 'share';

export function ActionTiles({
  project,
  onOpen,
}: {
  project: CachedProject;
  onOpen(action: BuyerAction): void;
}): ReactElement {
  const picked = useIsShortlisted(project.id);
  const { brochure } = project;
  return (
    <Row wrap style={styles.tiles}>
      {!isSoldOut(project) && <Tile icon="currency-inr" label="Cost sheet" onPress={() => onOpen('cost')} />}
      {project.verified && <Tile icon="send" label="Send to a buyer" onPress={() => onOpen('send')} />}
      <Tile icon="share-variant" label="Share" onPress={() => onOpen('share')} />
      <Tile icon="directions" label="Directions" onPress={() => void openDirections(project)} />
      {brochure ? (
        <Tile icon="file-document-outline" label="Brochure" onPress={() => openBrochure(brochure)} />
      ) : null}
      <Tile
        icon={picked ? 'check' : 'compare-horizontal'}
        label="Compare"
        checked={picked}
        onPress={() => toggleShortlisted(project.id)}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    flexDirection: 'column',
    borderRadius: RADIUS.card,
    paddingVertical: SPACE.sm,
  },
  label: { letterSpacing: 0, textAlign: 'center' },
});
