import { smallPicture } from '@rel/domain/rules/projects';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { BottomBar } from '../../../components/common/BottomBar';
import { Button } from '../../../components/common/Button';
import { Icon } from '../../../components/common/Icon';
import { Photo } from '../../../components/common/Photo';
import { Row } from '../../../components/common/Row';
import { Text } from '../../../components/common/Text';
import { useAppNavigation } from '../../../hooks/useAppNavigation';
import { usePalette } from '../../../hooks/usePalette';
import { useProject } from '../../../hooks/useProject';
import { useRowShiftGuard } from '../../../hooks/useRowShiftGuard';
import { dropFromShortlist, useShortlist } from '../../../stores/shortlist';
import { RADIUS, READING_WIDTH, SPACE, TOUCH_TARGET } from '../../../styles/theme';

import { Touchable } from './Touchable';

export function CompareButton({ mode }: { mode: 'contained' | 'outlined' }): ReactElement {
  const { ids } = useShortlist();
  const navigation = useAppNavigation();
  if (ids.length < 2) return <Text tone="neutral">Pick another to compare</Text>;
  return (
    <Button
      mode={mode}
      compact
      label={`Compare ${ids.length}`}
      style={styles.compare}
      onPress={() => navigation.navigate('CompareProjects', { ids: ids.join() })}
    />
  );
}

/** Showing a project also fetches its details, so the comparison is whole offline. */
function Picked({ id }: { id: string }): ReactElement {
  const { card, text } = usePalette();
  const { name = 'this project', photos: [cover] = [] } = useProject(id).data ?? {};
  return (
    <Touchable aria-label={`Remove ${name}`} onPress={() => dropFromShortlist(id)}>
      <Photo path={cover && smallPicture(cover)} style={styles.thumbnail} />
      <View style={[styles.cross, { backgroundColor: text }]}>
        <Icon name="close" size={14} color={card} />
      </View>
    </Touchable>
  );
}

/** The projects picked for comparing, under the list for as long as there are any. */
export function CompareTray(): ReactElement | null {
  const { ids } = useShortlist();
  useRowShiftGuard(ids);
  if (!ids.length) return null;
  return (
    <BottomBar>
      <Row role="group" aria-label="Projects to compare" spread wrap style={styles.content}>
        <Row>
          {ids.map((id) => (
            <Picked key={id} id={id} />
          ))}
        </Row>
        <CompareButton mode="contained" />
      </Row>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  compare: { minWidth: 112 },
  content: { width: '100%', maxWidth: READING_WIDTH, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  thumbnail: { width: TOUCH_TARGET, height: TOUCH_TARGET, borderRadius: RADIUS.field },
  cross: { position: 'absolute', top: -4, right: -4, padding: 2, borderRadius: RADIUS.card },
});
