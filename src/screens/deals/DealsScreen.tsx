import { type ReactElement, useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { dealSource } from '@/api/contentSources';
import { ContentFeed } from '@/components/content/ContentFeed';
import { DealRow } from '@/components/deals/DealRow';
import { DEAL_CATEGORIES } from '@/domain/deal';
import type { TabScreenProps } from '@/navigation/types';

export function DealsScreen({ navigation }: TabScreenProps<'Deals'>): ReactElement {
  const { t } = useTranslation();
  const openDeal = useCallback(
    (dealId: string) => navigation.navigate('DealDetail', { dealId }),
    [navigation],
  );

  return (
    <ContentFeed
      source={dealSource}
      categoryOptions={DEAL_CATEGORIES.map((value) => ({
        value,
        label: t(`deals.categories.${value}`),
      }))}
      renderRow={({ item, today }) => <DealRow deal={item} today={today} onOpen={openDeal} />}
    />
  );
}
