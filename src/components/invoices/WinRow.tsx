import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon, Text, Touchable } from '@/components/ui';
import type { Win } from '@/domain/invoiceResult';
import { useClaimState } from '@/hooks/useClaimState';
import { spacing } from '@/theme';

import { ClaimButton } from './ClaimButton';
import { InvoiceNumber } from './InvoiceNumber';
import { InvoiceRowLayout } from './InvoiceRowLayout';
import { PrizeLabel } from './PrizeLabel';
import { ResultBadge } from './ResultBadge';

export function WinRow({ invoice, result }: Win): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const claimState = useClaimState({ invoice, result });

  return (
    <InvoiceRowLayout
      trailing={
        claimState === 'closed' ? (
          <ResultBadge invoice={invoice} result={result} />
        ) : (
          <ClaimButton invoice={invoice} isCompact />
        )
      }
    >
      <Touchable
        onPress={() => navigation.navigate('Claim', { invoiceId: invoice.id })}
        style={styles.link}
      >
        <View style={styles.number}>
          <InvoiceNumber number={invoice.number} result={result} />
          <Icon name="chevron-forward" size="small" color="textMuted" />
        </View>
        <PrizeLabel result={result} />
        {claimState === 'claimed' && (
          <Text variant="caption" font="bold" color="success">
            {t('result.claimed')}
          </Text>
        )}
      </Touchable>
    </InvoiceRowLayout>
  );
}

const styles = StyleSheet.create({
  link: { justifyContent: 'center' },
  number: { flexDirection: 'row', alignItems: 'center', gap: spacing.tiny },
});
