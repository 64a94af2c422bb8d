import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';

import { type ColorName, colors, iconSizes } from '@/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  size?: keyof typeof iconSizes;
  color?: ColorName;
}

/** Decorative: the enclosing control carries the accessibility label. */
export function Icon({ name, size = 'medium', color = 'text' }: IconProps): ReactElement {
  return <Ionicons name={name} size={iconSizes[size]} color={colors[color]} aria-hidden />;
}
