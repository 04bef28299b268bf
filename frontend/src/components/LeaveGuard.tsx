import { type NavigationAction, useNavigation, usePreventRemove } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { Dialog } from './common/Dialog';
import { Text } from './common/Text';

/** While `active`, asks before the screen that holds it is left. */
export function LeaveGuard({ active }: { active: boolean }): ReactElement | null {
  const navigation = useNavigation();
  const [leaving, setLeaving] = useState<NavigationAction | null>(null);
  usePreventRemove(active, ({ data }) => setLeaving(data.action));
  return (
    leaving && (
      <Dialog
        title="Discard what you typed?"
        closeLabel="Keep editing"
        onClose={() => setLeaving(null)}
        confirm={{ label: 'Discard', onPress: () => navigation.dispatch(leaving) }}
      >
        <Text>It has not been sent.</Text>
      </Dialog>
    )
  );
}
