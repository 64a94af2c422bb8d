import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui';
import type { Deal } from '@/domain/deal';
import { isChinese } from '@/domain/language';
import { useLanguage } from '@/hooks/useLanguage';
import { spacing } from '@/theme';

import { DealStatusText } from './DealStatusText';

interface DealCaptionProps {
  deal: Deal;
  today: string;
}

/** The merchant and the status. On a narrow screen the status wraps as a whole. */
export function DealCaption({ deal, today }: DealCaptionProps): ReactElement {
  const merchant = (isChinese(useLanguage()) && deal.merchantChineseName) || deal.merchant;

  return (
    <View style={styles.caption}>
      <Text variant="caption" color="textMuted">
        {merchant} ·
      </Text>
      <DealStatusText deal={deal} today={today} />
    </View>
  );
}

const styles = StyleSheet.create({
  caption: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.tiny },
});
