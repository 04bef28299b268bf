import { PROJECT_SORTS, type ProjectSort } from '@rel/domain/rules/projects';
import { type ReactElement, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { Callout } from '../../../components/common/Callout';
import { Icon, type IconName } from '../../../components/common/Icon';
import { Text } from '../../../components/common/Text';
import { usePalette } from '../../../hooks/usePalette';
import { currentPosition } from '../../../services/location';
import { useEarningsHidden } from '../../../stores/buyerMode';
import { SPACE } from '../../../styles/theme';
import type { Order } from '../filters/criteria';
import { Sheet } from '../parts/Sheet';
import { Touchable } from '../parts/Touchable';

export const SORT_OPTIONS: Record<ProjectSort, { name: string; icon: IconName; hint?: string }> = {
  score: { name: 'Highest score', icon: 'star-outline' },
  earning: { name: 'Highest earning', icon: 'wallet-outline' },
  price: { name: 'Lowest price', icon: 'tag-outline' },
  possession: { name: 'Earliest possession', icon: 'key-outline' },
  distance: {
    name: 'Nearest',
    icon: 'crosshairs-gps',
    hint: 'Reads your position once, and does not keep it',
  },
};

interface SortSheetProps {
  order: Order;
  onChoose(order: Order): void;
  onClose(): void;
}

export function SortSheet({ order, onChoose, onClose }: SortSheetProps): ReactElement {
  const { primaryText } = usePalette();
  const earningsHidden = useEarningsHidden();
  const sorts = PROJECT_SORTS.filter((sort) => sort !== 'earning' || !earningsHidden);
  const [locating, setLocating] = useState<'waiting' | 'failed'>();
  const open = useRef(true);
  useEffect(() => () => void (open.current = false), []);

  async function choose(sort: ProjectSort): Promise<void> {
    if (sort !== 'distance') return onChoose({ sort });
    setLocating('waiting');
    const here = await currentPosition();
    // A slow fix must not undo what was chosen meanwhile.
    if (here && open.current) onChoose({ sort, from: { lat: here.lat, lng: here.lng } });
    else setLocating('failed');
  }

  return (
    <Sheet title="Sort by" onClose={onClose}>
      <View role="radiogroup" aria-label="Sort by">
        {sorts.map((sort) => {
          const { name, icon, hint } = SORT_OPTIONS[sort];
          const chosen = sort === order.sort;
          return (
            <Touchable
              key={sort}
              role="radio"
              aria-checked={chosen}
              onPress={() => void choose(sort)}
              style={styles.option}
            >
              <Icon name={icon} color={chosen ? primaryText : undefined} />
              <View style={styles.name}>
                <Text variant="bodyLarge" bold={chosen} tone={chosen ? 'primary' : undefined}>
                  {name}
                </Text>
                {hint ? (
                  <Text variant="bodySmall" tone="neutral">
                    {hint}
                  </Text>
                ) : null}
              </View>
              {chosen && <Icon name="check" color={primaryText} />}
              {sort === 'distance' && locating === 'waiting' && (
                <ActivityIndicator aria-label="Finding you" />
              )}
            </Touchable>
          );
        })}
      </View>
      {locating === 'failed' && (
        <Callout
          tone="error"
          icon="crosshairs-off"
          text="Your position isn't available. Turn location on and allow it for this app, then try again."
        />
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({ option: { gap: SPACE.md, paddingVertical: SPACE.xs }, name: { flex: 1 } });
