import { type ReactElement, useState } from 'react';
import { RefreshControl, type ViewProps } from 'react-native';

import { colors } from '@/theme';

/** On Android, ScrollView passes itself to its refresh control as `children`, with a `style`. */
interface PullToRefreshProps extends Pick<ViewProps, 'children' | 'style'> {
  onRefresh(): Promise<unknown>;
}

/** A `refreshControl` that spins until `onRefresh` settles. */
export function PullToRefresh({ onRefresh, ...viewProps }: PullToRefreshProps): ReactElement {
  const [isRefreshing, setIsRefreshing] = useState(false);

  function handleRefresh(): void {
    setIsRefreshing(true);
    onRefresh()
      .catch(console.warn)
      .finally(() => setIsRefreshing(false));
  }

  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={handleRefresh}
      tintColor={colors.accent}
      colors={[colors.accent]}
      progressBackgroundColor={colors.surfaceRaised}
      {...viewProps}
    />
  );
}
