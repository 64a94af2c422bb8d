import {
  type NavigationAction,
  StackActions,
  useNavigation,
  usePreventRemove,
  useRoute,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from './ConfirmSheet';

interface DiscardGuardProps {
  hasUnsavedInput: boolean;
}

/** Asks before the screen is left, by button or gesture, while `hasUnsavedInput` is true. */
export function DiscardGuard({ hasUnsavedInput }: DiscardGuardProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const route = useRoute();
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedInput, ({ data }) => {
    setBlockedAction(data.action);
    // The sheet is visible only while its screen is focused.
    if (!navigation.isFocused()) {
      navigation.dispatch(StackActions.popTo(route.name, route.params));
    }
  });

  function leaveScreen(): void {
    setBlockedAction(null);
    if (blockedAction) {
      navigation.dispatch(blockedAction);
    }
  }

  return (
    <ConfirmSheet
      isVisible={blockedAction !== null}
      title={t('common.discard.title')}
      message={t('common.discard.message')}
      confirmLabel={t('common.discard.confirm')}
      cancelLabel={t('common.discard.cancel')}
      onConfirm={leaveScreen}
      onCancel={() => setBlockedAction(null)}
    />
  );
}
