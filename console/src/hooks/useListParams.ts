import { useSearchParams } from 'react-router';

/** A value kept in the URL, so that Back, a reload and a shared link show the same rows. */
export function useSearchParam(name: string): [string, (value: string) => void] {
  const [params, setParams] = useSearchParams();
  function set(value: string): void {
    const next = new URLSearchParams(location.search);
    if (value) next.set(name, value);
    else next.delete(name);
    setParams(next, { replace: true });
  }
  return [params.get(name) ?? '', set];
}

/** The text of the page's `SearchBox`. */
export function useSearch(): [string, (text: string) => void] {
  return useSearchParam('q');
}

/** The view selected in the URL, or else the first of `views`. */
export function useView<View extends string>(views: Record<View, unknown>): [View, (view: View) => void] {
  const [chosen, choose] = useSearchParam('view');
  const names = Object.keys(views);
  return [(names.includes(chosen) ? chosen : names[0]) as View, choose];
}
