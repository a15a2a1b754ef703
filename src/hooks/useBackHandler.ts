import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isActive` and the screen is focused, Android's back button calls the memoised `onBack`. */
export function useBackHandler(isActive: boolean, onBack: () => void): void {
  useFocusEffect(
    useCallback(() => {
      if (!isActive || Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onBack();
        return true;
      });
      return () => subscription.remove();
    }, [isActive, onBack]),
  );
}
