import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { radii, sizes, type Tone, tones } from '@/theme';

import { Icon, type IconName } from './Icon';

interface IconTileProps {
  icon: IconName;
  tone?: Tone;
}

export function IconTile({ icon, tone = 'neutral' }: IconTileProps): ReactElement {
  return (
    <View style={[styles.tile, { backgroundColor: tones[tone].background }]}>
      <Icon name={icon} color={tone === 'accent' ? 'accent' : tones[tone].foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.iconTile,
    height: sizes.iconTile,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.image,
  },
});
