import { NavigationContext, NavigationRouteContext } from '@react-navigation/native';
import { useContext, useEffect, useEffectEvent, type ReactNode } from 'react';
import { BackHandler, Keyboard, KeyboardAvoidingView, StyleSheet } from 'react-native';
import { Portal } from 'react-native-paper';

export interface ModalLayerProps {
  label: string;
  onClose: () => void;
  children: ReactNode;
}

/**
 * A portal, not a native modal: iOS refuses to present a picker, a share sheet or a second dialog
 * while a native modal is open or closing.
 */
export function ModalLayer({ label, onClose, children }: ModalLayerProps) {
  const navigation = useContext(NavigationContext);
  const route = useContext(NavigationRouteContext);
  const handleBack = useEffectEvent(() => {
    onClose();
    return true;
  });

  useEffect(() => {
    Keyboard.dismiss();
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => handleBack());
    return () => subscription.remove();
  }, []);

  return (
    <Portal>
      <NavigationContext value={navigation}>
        <NavigationRouteContext value={route}>
          <KeyboardAvoidingView
            accessibilityViewIsModal
            role="dialog"
            aria-label={label}
            behavior="padding"
            onAccessibilityEscape={onClose}
            style={StyleSheet.absoluteFill}
          >
            {children}
          </KeyboardAvoidingView>
        </NavigationRouteContext>
      </NavigationContext>
    </Portal>
  );
}
