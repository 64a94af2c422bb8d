import type { ComponentType, ReactNode } from 'react';

export interface AdBannerProps {
  /** Rendered until an ad has loaded. */
  placeholder: ReactNode;
  /** Called when no ad can be shown. The caller then unmounts the banner. */
  onLoadError(): void;
}

export type AdBanner = ComponentType<AdBannerProps>;
