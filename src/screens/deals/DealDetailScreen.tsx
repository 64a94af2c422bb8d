import type { ReactElement } from 'react';

import { dealSource } from '@/api/contentSources';
import { ContentDetail } from '@/components/content/ContentDetail';
import { DealDetails } from '@/components/deals/DealDetails';
import { FavoriteButton } from '@/components/favorites/FavoriteButton';
import { selectTranslation } from '@/domain/translatedText';
import { useContentItem } from '@/hooks/useContentItem';
import { useLanguage } from '@/hooks/useLanguage';
import type { RootScreenProps } from '@/navigation/types';

export function DealDetailScreen({
  navigation,
  route,
}: RootScreenProps<'DealDetail'>): ReactElement {
  const language = useLanguage();
  const state = useContentItem(dealSource, route.params.dealId);
  const deal = state.item;
  const favoriteButton = deal && (
    <FavoriteButton
      kind="deal"
      content={deal}
      title={selectTranslation(deal.title, language).text}
    />
  );

  return (
    <ContentDetail
      topic="deals"
      state={state}
      favoriteButton={favoriteButton}
      onBack={navigation.goBack}
    >
      {deal && <DealDetails deal={deal} />}
    </ContentDetail>
  );
}
