import { useSearchParams } from 'react-router';

/** A value kept in the page's address, so that Back, a reload and a shared link show the same rows. */
function useAddressValue(name: string): [string, (value: string) => void] {
  const [shown, setShown] = useSearchParams();
  function set(value: string): void {
    const next = new URLSearchParams(location.search);
    if (value) next.set(name, value);
    else next.delete(name);
    setShown(next, { replace: true });
  }
  return [shown.get(name) ?? '', set];
}

/** What the page's `SearchBox` asks for. */
export function useSearch(): [string, (text: string) => void] {
  return useAddressValue('q');
}

/** The chosen one of `views`, or else the first. */
export function useView<View extends string>(views: Record<View, unknown>): [View, (view: View) => void] {
  const [chosen, choose] = useAddressValue('view');
  const names = Object.keys(views);
  return [(names.includes(chosen) ? chosen : names[0]) as View, choose];
}
