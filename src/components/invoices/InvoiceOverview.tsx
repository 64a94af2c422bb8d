import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui';
import type { InvoiceWithResult } from '@/domain/invoiceResult';
import { useResultDescription } from '@/hooks/useResultDescription';

import { InvoiceNumber } from './InvoiceNumber';
import { InvoiceRowLayout } from './InvoiceRowLayout';
import { PrizeLabel } from './PrizeLabel';
import { PurchaseCaption } from './PurchaseCaption';
import { ResultBadge } from './ResultBadge';

export function InvoiceOverview({ invoice, result }: InvoiceWithResult): ReactElement {
  const description = useResultDescription({ invoice, result });

  return (
    <View>
      <InvoiceRowLayout trailing={<ResultBadge invoice={invoice} result={result} />}>
        <InvoiceNumber number={invoice.number} result={result} />
        {result.status === 'won' && <PrizeLabel result={result} />}
        <PurchaseCaption invoice={invoice} />
      </InvoiceRowLayout>
      {description ? (
        <Text variant="caption" color="textMuted">
          {description}
        </Text>
      ) : null}
    </View>
  );
}
