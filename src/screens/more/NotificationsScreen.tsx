import { openSettings } from 'expo-linking';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';

import { Banner, Card, Header, ListRow, Screen, Text, ToggleRow } from '@/components/ui';
import { useServices } from '@/context/ServicesContext';
import { getNextDrawReminder } from '@/domain/reminderPlan';
import { useFormatters } from '@/hooks/useFormatters';
import { useGuardedWrite } from '@/hooks/useGuardedWrite';
import type { RootScreenProps } from '@/navigation/types';

const TOGGLES = [
  { name: 'drawReminder', icon: 'trophy-outline', tone: 'prize', hint: 'drawReminderHint' },
  { name: 'dealAlerts', icon: 'pricetags-outline', tone: 'accent', hint: 'alertHint' },
  { name: 'newsAlerts', icon: 'newspaper-outline', tone: 'info', hint: 'alertHint' },
] as const;

type ToggleName = (typeof TOGGLES)[number]['name'];

export function NotificationsScreen({
  navigation,
}: RootScreenProps<'Notifications'>): ReactElement {
  const { t } = useTranslation();
  const { formatDateWithWeekday } = useFormatters();
  const services = useServices();
  const runWrite = useGuardedWrite();
  const settings = useStore(services.settingsStore);
  const permission = useStore(services.notificationPermissionStore, (state) => state.permission);
  const isGranted = permission === 'granted';
  const isDenied = permission === 'denied';
  const nextReminderDate = formatDateWithWeekday(
    getNextDrawReminder(new Date()).date.toISOString(),
  );

  function openSystemSettings(): void {
    openSettings().catch(console.warn);
  }

  async function setToggle(name: ToggleName, isOn: boolean): Promise<void> {
    await services.updateSettings({ [name]: isOn });
    if (isDenied) {
      openSystemSettings();
    } else if (!isGranted) {
      await services.requestNotificationPermission();
    }
  }

  return (
    <Screen header={<Header title={t('more.notifications')} onBack={navigation.goBack} />}>
      {isDenied && (
        <Banner
          icon="notifications-off-outline"
          message={t('notifications.denied')}
          action={{ label: t('common.openSettings'), onPress: openSystemSettings }}
        />
      )}
      <Card isList>
        {TOGGLES.map(({ name, icon, tone, hint }) => (
          <ToggleRow
            key={name}
            icon={icon}
            tone={tone}
            title={t(`notifications.${name}`)}
            subtitle={
              isDenied ? (
                <Text color="accentText">{t('notifications.turnOnInSettings')}</Text>
              ) : (
                t(`notifications.${hint}`)
              )
            }
            isOn={isGranted && settings[name]}
            onToggle={(isOn) => runWrite(() => setToggle(name, isOn))}
          />
        ))}
      </Card>
      {isGranted && settings.drawReminder && (
        <Card isList>
          <ListRow
            icon="alarm-outline"
            title={t('notifications.nextReminder')}
            subtitle={t('notifications.nextReminderTime', { date: nextReminderDate })}
          />
        </Card>
      )}
      <Text variant="caption" color="textMuted">
        {t('notifications.delayNote')}
      </Text>
    </Screen>
  );
}
