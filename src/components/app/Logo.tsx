import { Image } from 'expo-image';
import type { ReactElement } from 'react';

import { APP_NAME } from '@/constants';

interface LogoProps {
  size: number;
}

export function Logo({ size }: LogoProps): ReactElement {
  return (
    <Image
      source={require('../../../assets/logo.svg')}
      accessibilityLabel={APP_NAME}
      style={{ width: size, height: size }}
    />
  );
}
