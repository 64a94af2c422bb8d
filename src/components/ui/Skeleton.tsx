import { type ReactElement, useEffect } from 'react';
import type { DimensionValue } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { colors, durationsMs, opacities, radii } from '@/theme';

interface SkeletonProps {
  width?: DimensionValue;
  height: number;
  radius?: number;
}

/** A pulsing placeholder block. Reanimated stops the pulse when the device reduces motion. */
export function Skeleton({
  width = '100%',
  height,
  radius = radii.image,
}: SkeletonProps): ReactElement {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => {
    const fadeOut = withTiming(opacities.disabled, { duration: durationsMs.pulse });
    opacity.set(withRepeat(fadeOut, -1, true));
  }, [opacity]);

  return (
    <Animated.View
      style={[
        { width, height, borderRadius: radius, backgroundColor: colors.surfaceRaised },
        animatedStyle,
      ]}
    />
  );
}
