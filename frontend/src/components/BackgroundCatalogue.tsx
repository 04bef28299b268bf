import { type ComponentType, type ReactElement, useEffect, useState } from 'react';

/** Starts keeping the city's projects on the phone, once Home is up. Its code is not in the web's first load. */
export function BackgroundCatalogue({ afterMs }: { afterMs: number }): ReactElement | undefined {
  const [loaded, setLoaded] = useState<{ CatalogueSync: ComponentType }>();
  useEffect(() => {
    // If the code cannot be loaded now, the Projects tab fetches the cards when it opens.
    const load = (): void => void import('../screens/lazyScreens').then(setLoaded, () => undefined);
    const timer = setTimeout(load, afterMs);
    return () => clearTimeout(timer);
  }, [afterMs]);
  return loaded && <loaded.CatalogueSync />;
}
