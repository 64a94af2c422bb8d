import type { ReactNode } from 'react';

import type { AdBannerProps } from './AdBanner';

/** No ad network is integrated, so the banner is the placeholder and never fails to load. */
export function DeviceAdBanner({ placeholder }: AdBannerProps): ReactNode {
  return placeholder;
}
