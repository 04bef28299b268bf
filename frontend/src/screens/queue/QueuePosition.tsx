import { ordinal } from '@rel/domain/rules/turns';
import { countOf } from '@rel/domain/rules/text';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '../../components/common/Row';
import { Text } from '../../components/common/Text';
import { usePalette } from '../../hooks/usePalette';
import { SPACE } from '../../styles/theme';

/** A longer queue is drawn to scale. */
const MAX_MARKS = 24;

interface QueuePositionProps {
  position: number;
  size: number;
}

/** The queue as a row of marks, with its front at the left. */
function Marks({ position, size }: QueuePositionProps): ReactElement {
  const { primary, fieldOutline, outline } = usePalette();
  const count = Math.min(size, MAX_MARKS);
  const mine = Math.ceil(((position - 1) * (count - 1)) / (size - 1));
  return (
    <Row aria-hidden style={styles.marks}>
      {Array.from({ length: count }, (_, index) => (
        <View
          key={index}
          style={[
            styles.mark,
            { backgroundColor: index < mine ? fieldOutline : outline },
            index === mine && [styles.mine, { backgroundColor: primary }],
          ]}
        />
      ))}
    </Row>
  );
}

export function QueuePosition({
  position,
  size,
  current,
  paused,
}: QueuePositionProps & { current: boolean; paused: boolean }): ReactElement {
  const ahead =
    position === 1
      ? 'You are first in line for the next visit near you.'
      : `${countOf(position - 1, 'agent')} ahead of you. Any who are too far or busy are passed over.`;
  return (
    <View style={styles.place}>
      <Text role="status" variant="titleLarge" tone="neutral">
        <Text variant="displayMedium" tone={current ? 'primary' : 'neutral'} bold>
          {ordinal(position)}
        </Text>{' '}
        of {size}
      </Text>
      {size > 1 && <Marks position={position} size={size} />}
      {!paused && (
        <Text tone="neutral">{current ? ahead : 'Your place when the app was last connected.'}</Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  place: { gap: SPACE.sm },
  marks: { gap: SPACE.xs },
  mark: { flex: 1, height: 6, borderRadius: SPACE.sm },
  mine: { height: 14, minWidth: 14 },
});
