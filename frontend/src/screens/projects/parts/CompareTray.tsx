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
import { useRowShiftGuard } from '../../../hooks/useRowShiftGuard';
import { RADIUS, READING_WIDTH, SPACE, TOUCH_TARGET } from '../../../styles/theme';
import { dropFromShortlist, useShortlist } from '../shortlist';
import { Touchable } from './Touchable';

export function CompareButton({ mode }: { mode: 'contained' | 'outlined' }): ReactElement {
  const ids = useShortlist().picked.map(({ id }) => id);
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

/** The projects picked for comparing, under the list for as long as there are any. */
export function CompareTray(): ReactElement | null {
  const { card, text } = usePalette();
  const { picked } = useShortlist();

  useRowShiftGuard(picked.map(({ id }) => id));
  if (!picked.length) return null;
  return (
    <BottomBar>
      <Row role="group" aria-label="Projects to compare" spread wrap style={styles.content}>
        <Row>
          {picked.map(({ id, name, photos: [cover] }) => (
            <Touchable key={id} aria-label={`Remove ${name}`} onPress={() => dropFromShortlist(id)}>
              <Photo path={cover && smallPicture(cover)} style={styles.thumbnail} />
              <View style={[styles.cross, { backgroundColor: text }]}>
                <Icon name="close" size={14} color={card} />
              </View>
            </Touchable>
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
