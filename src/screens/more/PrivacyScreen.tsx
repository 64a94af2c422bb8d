import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DataRemovalCard } from '@/components/account/DataRemovalCard';
import { PendingDeletionCard } from '@/components/account/PendingDeletionCard';
import { SignOutNotice } from '@/components/account/SignOutNotice';
import { Banner, Card, Header, ListRow, Screen, SectionTitle } from '@/components/ui';
import { useAccount } from '@/hooks/useAccount';
import type { RootScreenProps } from '@/navigation/types';

const SECTIONS = [
  {
    headingKey: 'privacy.stored.heading',
    tone: 'success',
    rows: [
      { textKey: 'privacy.stored.phone', icon: 'phone-portrait-outline' },
      { textKey: 'privacy.stored.cloud', icon: 'cloud-outline' },
    ],
  },
  {
    headingKey: 'privacy.sent.heading',
    tone: 'info',
    rows: [
      { textKey: 'privacy.sent.cloudPrizes', icon: 'trophy-outline' },
      { textKey: 'privacy.sent.location', icon: 'location-outline' },
      { textKey: 'privacy.sent.map', icon: 'map-outline' },
      { textKey: 'privacy.sent.content', icon: 'newspaper-outline' },
    ],
  },
] as const;

export function PrivacyScreen({ navigation }: RootScreenProps<'Privacy'>): ReactElement {
  const { t } = useTranslation();
  const { pendingDeletion } = useAccount();

  return (
    <Screen header={<Header title={t('more.privacy')} onBack={navigation.goBack} />}>
      {SECTIONS.map(({ headingKey, tone, rows }) => (
        <Fragment key={headingKey}>
          <SectionTitle>{t(headingKey)}</SectionTitle>
          <Card isList>
            {rows.map(({ textKey, icon }) => (
              <ListRow
                key={textKey}
                icon={icon}
                tone={tone}
                title={t(`${textKey}.title`)}
                subtitle={t(`${textKey}.message`)}
              />
            ))}
          </Card>
        </Fragment>
      ))}
      <Banner icon="lock-closed" tone="success" message={t('privacy.neverSent')} />
      <SectionTitle>{t('privacy.deleteHeading')}</SectionTitle>
      <SignOutNotice />
      {pendingDeletion && <PendingDeletionCard />}
      <DataRemovalCard />
    </Screen>
  );
}
