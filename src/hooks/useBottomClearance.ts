import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { create } from 'zustand';

/** The height of the bars at the foot of the screen in view. A snackbar sits above them. */
export const useBottomClearance = create<number>(() => 0);

export function useKeepBottomClear(height: number): void {
  useFocusEffect(
    useCallback(() => {
      useBottomClearance.setState(height);
    }, [height]),
  );
}
