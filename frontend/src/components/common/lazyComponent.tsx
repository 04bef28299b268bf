import { type ComponentType, type ReactElement, useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from '../../styles/theme';
import { ErrorCard } from './Callout';
import { Skeleton } from './Skeleton';

const NOT_LOADED = new Error("This couldn't be loaded. Check your connection");

/** Loads a component when first shown. Unlike `React.lazy`, it can retry and never suspends. */
export function lazyComponent<Props extends object>(
  load: () => Promise<{ default: ComponentType<Props> }>,
): ComponentType<Props> & { preload(): void } {
  let Component: ComponentType<Props> | undefined;

  async function loadComponent(): Promise<'ready' | 'failed'> {
    try {
      Component ??= (await load()).default;
      return 'ready';
    } catch {
      return 'failed';
    }
  }

  function LazyComponent(props: Props): ReactElement {
    const [state, setState] = useState(Component ? 'ready' : 'loading');
    useEffect(() => {
      if (state === 'loading') void loadComponent().then(setState);
    }, [state]);
    if (Component) return <Component {...props} />;
    return (
      <View style={styles.waiting}>
        {state === 'failed' ? (
          <ErrorCard failure={NOT_LOADED} onRetry={() => setState('loading')} />
        ) : (
          <Skeleton count={1} />
        )}
      </View>
    );
  }

  return Object.assign(LazyComponent, { preload: () => void loadComponent() });
}

const styles = StyleSheet.create({ waiting: { padding: SPACE.md } });
