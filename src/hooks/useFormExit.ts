import { CommonActions, type NavigationAction, useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';

interface FormExit {
  isExiting: boolean;
  /** `action` defaults to going back. */
  exitForm(action?: NavigationAction): void;
}

/** Navigates one render after `exitForm`, so that `isExiting` can disable a DiscardGuard first. */
export function useFormExit(): FormExit {
  const navigation = useNavigation();
  const [exitAction, setExitAction] = useState<NavigationAction | null>(null);

  useEffect(() => {
    if (exitAction) {
      navigation.dispatch(exitAction);
    }
  }, [exitAction, navigation]);

  return {
    isExiting: exitAction !== null,
    exitForm: (action = CommonActions.goBack()) => setExitAction(action),
  };
}
