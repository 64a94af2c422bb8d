import type { ReactElement } from 'react';

import { dealSource } from '@/api/contentSources';
import { ContentDetail } from '@/components/content/ContentDetail';
import { DealDetails } from '@/components/deals/DealDetails';
import type { RootScreenProps } from '@/navigation/types';

export function DealDetailScreen({
  navigation,
  route,
}: RootScreenProps<'DealDetail'>): ReactElement {
  return (
    <ContentDetail
      source={dealSource}
      id={route.params.dealId}
      renderItem={(deal) => <DealDetails deal={deal} />}
      onBack={navigation.goBack}
    />
  );
}
