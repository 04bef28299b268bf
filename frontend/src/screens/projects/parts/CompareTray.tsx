import { smallPicture } from '@rel/domain/rules/projects';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Action } from '../../../components/common/Action';
import { BottomBar } from '../../../components/common/BottomBar';
import { Icon } from '../../../components/common/Icon';
import { Line } from '../../../components/common/Line';
import { Photo } from '../../../components/common/Photo';
import { Words } from '../../../components/common/Words';
import { useGoTo } from '../../../hooks/useGoTo';
import { usePalette } from '../../../hooks/usePalette';
import { RADIUS, READING_WIDTH, SPACE, TOUCH } from '../../../styles/theme';
import { dropFromShortlist, useShortlist } from '../shortlist';
import { Tap } from './Tap';

export function CompareAction({ mode }: { mode: 'contained' | 'outlined' }): ReactElement {
  const ids = useShortlist().picked.map(({ id }) => id);
  const goTo = useGoTo();
  if (ids.length < 2) return <Words tone="neutral">Pick another to compare</Words>;
  return (
    <Action
      mode={mode}
      compact
      label={`Compare ${ids.length}`}
      style={styles.compare}
      onPress={() => goTo.navigate('CompareProjects', { ids: ids.join() })}
    />
  );
}

/** The projects picked for comparing, under the list for as long as there are any. */
export function CompareTray(): ReactElement | null {
  const { card, text } = usePalette();
  const { picked } = useShortlist();

  if (!picked.length) return null;
  return (
    <BottomBar>
      <Line role="group" aria-label="Projects to compare" spread wrap style={styles.content}>
        <Line>
          {picked.map(({ id, name, photos: [cover] }) => (
            <Tap key={id} aria-label={`Remove ${name}`} onPress={() => dropFromShortlist(id)}>
              <Photo path={cover && smallPicture(cover)} style={styles.thumbnail} />
              <View style={[styles.cross, { backgroundColor: text }]}>
                <Icon name="close" size={14} color={card} />
              </View>
            </Tap>
          ))}
        </Line>
        <CompareAction mode="contained" />
      </Line>
    </BottomBar>
  );
}

const styles = StyleSheet.create({
  compare: { minWidth: 112 },
  content: { width: '100%', maxWidth: READING_WIDTH, paddingHorizontal: SPACE.md, paddingVertical: SPACE.sm },
  thumbnail: { width: TOUCH, height: TOUCH, borderRadius: RADIUS.field },
  cross: { position: 'absolute', top: -4, right: -4, padding: 2, borderRadius: RADIUS.card },
});
