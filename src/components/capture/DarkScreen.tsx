import { useNavigation } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { useEscapeKey } from '../../hooks/useEscapeKey';
import { useGoBack } from '../../hooks/useGoBack';
import { stage } from '../../theme/colors';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { IconButton } from '../common/IconButton';

interface Props {
  title: string;
  action?: ReactNode;
  footer: ReactNode;
  children: ReactNode;
}

/** The frame of the camera and the crop, dark in both themes so that a page's edges stand out. */
export function DarkScreen({ title, action, footer, children }: Props) {
  const navigation = useNavigation();
  const goBack = useGoBack();
  useEscapeKey(goBack);
  useEffect(() => navigation.setOptions({ title }), [navigation, title]);

  return (
    <SafeAreaView role="main" style={styles.screen}>
      <StatusBar style="light" />
      <View style={styles.bar}>
        <IconButton icon="close" label="Close" variant="stage" onPress={goBack} />
        <AppText variant="heading" heading={1} style={styles.title}>
          {title}
        </AppText>
        {action}
      </View>
      <View style={styles.stage}>{children}</View>
      <View style={[styles.bar, styles.footer]}>{footer}</View>
    </SafeAreaView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: stage.bar },
  bar: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  title: { flex: 1, color: stage.text },
  stage: { flex: 1, backgroundColor: stage.background },
  footer: {
    width: '100%',
    maxWidth: 520,
    alignSelf: 'center',
    justifyContent: 'center',
  },
});
