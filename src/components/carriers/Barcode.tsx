import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { encodeCode39, QUIET_ZONE_MODULE_COUNT } from '@/domain/code39';
import { colors } from '@/theme';

interface BarcodeProps {
  code: string;
  height: number;
}

function buildBarsPath(modules: string): string {
  return [...modules.matchAll(/1+/g)]
    .map((bar) => `M${QUIET_ZONE_MODULE_COUNT + bar.index} 0v1h${bar[0].length}v-1z`)
    .join('');
}

/** Fills the width of its parent, quiet zones included. */
export function Barcode({ code, height }: BarcodeProps): ReactElement {
  const { t } = useTranslation();
  const modules = encodeCode39(code);
  const moduleCount = modules.length + 2 * QUIET_ZONE_MODULE_COUNT;

  return (
    <View role="img" accessible aria-label={t('carriers.barcodeOf', { code })} style={styles.paper}>
      <Svg width="100%" height={height} viewBox={`0 0 ${moduleCount} 1`} preserveAspectRatio="none">
        <Path d={buildBarsPath(modules)} fill={colors.onPaper} />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: { alignSelf: 'stretch', backgroundColor: colors.paper },
});
