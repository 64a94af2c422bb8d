import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Card, type IconName, ListRow, SectionTitle } from '@/components/ui';
import { type ClaimVenue, listClaimVenues } from '@/domain/claim';

const VENUE_ICONS: Record<ClaimVenue, IconName> = {
  store: 'storefront-outline',
  cooperative: 'people-outline',
  bank: 'business-outline',
};

interface ClaimVenuesProps {
  amountTwd: number;
}

export function ClaimVenues({ amountTwd }: ClaimVenuesProps): ReactElement {
  const { t } = useTranslation();

  return (
    <>
      <SectionTitle>{t('claim.venuesTitle')}</SectionTitle>
      <Card isList>
        {listClaimVenues(amountTwd).map((venue) => (
          <ListRow
            key={venue}
            icon={VENUE_ICONS[venue]}
            tone="success"
            title={t(`claim.venue.${venue}`)}
            subtitle={t(`claim.venueNames.${venue}`)}
          />
        ))}
        <ListRow icon="close-circle-outline" tone="error" title={t('claim.noPostOffice')} />
      </Card>
    </>
  );
}
