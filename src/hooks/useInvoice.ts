import type { UseQueryResult } from '@tanstack/react-query';

import { useServices } from '@/context/ServicesContext';
import type { InvoiceWithResult } from '@/domain/invoiceResult';
import { useInvoiceQuery } from '@/hooks/useInvoiceQuery';

/** The query's data is `null` if no invoice has `id`. */
export function useInvoice(id: string | undefined): UseQueryResult<InvoiceWithResult | null> {
  const { getInvoice } = useServices();
  return useInvoiceQuery(['invoice', id], async () => (id === undefined ? null : getInvoice(id)));
}
