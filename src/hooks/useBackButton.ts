import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the screen is focused, Android's back button calls `onPress` instead of navigating. */
export function useBackButton(onPress: () => void): void {
  const isFocused = useIsFocused();
  const handlePress = useEffectEvent(onPress);

  useEffect(() => {
    if (isFocused && Platform.OS === 'android') {
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        handlePress();
        return true;
      });
      return () => subscription.remove();
    }
  }, [isFocused]);
}
