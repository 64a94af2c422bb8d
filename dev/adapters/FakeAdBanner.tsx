import { type ReactNode, useEffect } from 'react';

import type { AdBannerProps } from '@/adapters/adBanner/AdBanner';
import { useIsOffline } from '@/hooks/useIsOffline';

/** Fails to load while the device is offline, as the banner of an ad network does. */
export function FakeAdBanner({ placeholder, onLoadError }: AdBannerProps): ReactNode {
  const isOffline = useIsOffline();

  useEffect(() => {
    if (isOffline) {
      onLoadError();
    }
  }, [isOffline, onLoadError]);

  return placeholder;
}
