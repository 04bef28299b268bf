import type { EmptyViewProps } from '../../../components/common/EmptyView';

import type { Results } from './useResults';

/** Why there is nothing to show, and the one step that helps. */
export function describeEmptyResults(results: Results): EmptyViewProps {
  const { source, filtered, onlySaved, query, clear, pages } = results;
  if (source === 'part')
    return {
      icon: 'wifi-off',
      title: 'No match on this phone',
      hint: 'The rest of the city will be searched when you are back online.',
      action: filtered || onlySaved ? { label: 'Clear all', onPress: clear } : undefined,
    };
  if (filtered)
    return {
      icon: 'home-search-outline',
      title: onlySaved ? 'No saved project matches' : 'No projects match',
      hint: query.q
        ? `Nothing fits “${query.q}”. Try fewer words or fewer filters.`
        : 'Try a wider price range or more localities.',
      action: { label: 'Clear all', onPress: clear },
    };
  if (onlySaved)
    return {
      icon: 'heart-outline',
      title: 'No saved projects yet',
      hint: 'Tap the heart on a project to keep it here.',
      action: { label: 'Browse projects', onPress: clear },
    };
  return {
    icon: 'office-building-outline',
    title: 'No verified projects yet',
    hint: 'A project appears here once its RERA registration has been checked.',
    action: { label: 'Check again', onPress: () => void pages.refetch() },
  };
}
