import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/theme';
import { Bones } from './Bones';
import { FailureCard } from './Callout';

const NOT_LOADED = new Error("This couldn't be loaded. Check your connection");

/** Loads a component when first shown. Unlike `React.lazy`, it can try again and never holds a frame back. */
export function onDemand<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> & { preload(): void } {
  let Ready: ComponentType<Props> | undefined;

  async function fetchCode(): Promise<'ready' | 'failed'> {
    try {
      Ready ??= (await load()).default;
      return 'ready';
    } catch {
      return 'failed';
    }
  }

  function OnDemand(props: Props): ReactElement {
    const [state, setState] = useState(Ready ? 'ready' : 'loading');
    useEffect(() => {
      if (state === 'loading') void fetchCode().then(setState);
    }, [state]);
    if (Ready) return <Ready {...props} />;
    return (
      <View style={styles.waiting}>
        {state === 'failed' ? (
          <FailureCard failure={NOT_LOADED} onRetry={() => setState('loading')} />
        ) : (
          <Bones count={1} />
        )}
      </View>
    );
  }

  return Object.assign(OnDemand, { preload: () => void fetchCode() });
}

const styles = StyleSheet.create({ waiting: { padding: SPACE.md } });
