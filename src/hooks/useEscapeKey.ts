import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { Platform } from 'react-native';

/** Answers a desktop's Escape key while the screen is in view. */
export function useEscapeKey(onEscape: () => void) {
  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'web') return undefined;
      const handleKeyUp = ({ key }: KeyboardEvent) => key === 'Escape' && onEscape();
      // A dialog closes on the same event, and keeps it from reaching the window.
      window.addEventListener('keyup', handleKeyUp);
      return () => window.removeEventListener('keyup', handleKeyUp);
    }, [onEscape]),
  );
}
