import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { AccountCard } from '@/components/account/AccountCard';
import { Card, Header, ListRow, Screen } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { useLanguage } from '@/hooks/useLanguage';
import { LANGUAGE_NAMES } from '@/i18n/languageNames';
import type { TabScreenProps } from '@/navigation/types';

export function MoreScreen({ navigation }: TabScreenProps<'More'>): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const favoriteCount = useStore(useServices().favoritesStore, ({ entries }) => entries.size);

  return (
    <Screen header={<Header title={t('tabs.more')} />}>
      <AccountCard onOpenAccount={() => navigation.navigate('Account')} />
      <Card isList>
        <ListRow
          icon="star"
          tone="prize"
          title={t('more.favorites')}
          subtitle={t('more.favoriteCount', { count: favoriteCount })}
          onPress={() => navigation.navigate('Favorites')}
        />
        <ListRow
          icon="call"
          tone="success"
          title={t('more.helpLines')}
          subtitle={t('more.helpLinesHint')}
          onPress={() => navigation.navigate('HelpLines')}
        />
      </Card>
      <Card isList>
        <ListRow
          icon="language-outline"
          title={t('more.language')}
          subtitle={LANGUAGE_NAMES[language].nativeName}
          onPress={() => navigation.navigate('Language')}
        />
        <ListRow
          icon="notifications-outline"
          title={t('more.notifications')}
          subtitle={t('more.notificationsHint')}
          onPress={() => navigation.navigate('Notifications')}
        />
        <ListRow
          icon="shield-checkmark-outline"
          title={t('more.privacy')}
          subtitle={t('more.privacyHint')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="information-circle-outline"
          title={t('more.about')}
          subtitle={t('more.aboutHint')}
          onPress={() => navigation.navigate('About')}
        />
      </Card>
    </Screen>
  );
}
