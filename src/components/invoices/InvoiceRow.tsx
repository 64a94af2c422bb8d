import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactElement } from 'react';

import { Card, Touchable } from '@/components/ui';
import type { InvoiceWithResult } from '@/domain/invoiceResult';

import { InvoiceOverview } from './InvoiceOverview';

/** Opens the claim steps of a win, and the form of any other invoice. */
export const InvoiceRow = memo(function InvoiceRow({
  invoice,
  result,
}: InvoiceWithResult): ReactElement {
  const navigation = useNavigation();
  const route = result.status === 'won' ? 'Claim' : 'InvoiceForm';

  return (
    <Touchable
      onPress={() => navigation.dispatch(StackActions.push(route, { invoiceId: invoice.id }))}
    >
      <Card>
        <InvoiceOverview invoice={invoice} result={result} />
      </Card>
    </Touchable>
  );
});
