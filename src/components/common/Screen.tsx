import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import { useContext, useEffect, useState, type ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useKeepBottomClear } from '../../hooks/useBottomClearance';
import { useGoBack } from '../../hooks/useGoBack';
import { useLayout } from '../../hooks/useLayout';
import { useTheme } from '../../hooks/useTheme';
import { CAMERA_BUTTON_RISE, TAB_BAR_HEIGHT, spacing } from '../../theme/spacing';
import { FormScroll } from './FormScroll';
import { ScreenHeader } from './ScreenHeader';

interface Props {
  title: string;
  /** For the browser's tab and history, where a private title should not be kept. */
  pageTitle?: string;
  caption?: string;
  actions?: ReactNode;
  /** Pinned under the header. */
  toolbar?: ReactNode;
  /** Pinned at the foot, above the keyboard. */
  footer?: ReactNode;
  back?: boolean;
  onBack?: () => void;
  scroll?: boolean;
  padded?: boolean;
  width?: keyof typeof MAX_WIDTHS;
  children?: ReactNode;
}

const MAX_WIDTHS = { narrow: 720, wide: 1120, full: undefined };

export function Screen({
  title,
  pageTitle = title,
  caption,
  actions,
  toolbar,
  footer,
  back,
  onBack,
  scroll = true,
  padded = true,
  width = 'narrow',
  children,
}: Props) {
  const { colors } = useTheme();
  const { isWide, gutter } = useLayout();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const goBack = useGoBack();
  const isTab = useContext(BottomTabBarHeightContext) !== undefined;
  const hasTabBar = isTab && !isWide;
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => navigation.setOptions({ title: pageTitle }), [navigation, pageTitle]);
  useKeepBottomClear(
    (hasTabBar ? TAB_BAR_HEIGHT + CAMERA_BUTTON_RISE : 0) + (footer ? footerHeight : 0),
  );

  const column = [styles.column, { maxWidth: MAX_WIDTHS[width] }];
  const gutters = { paddingHorizontal: gutter };
  const safeArea = {
    paddingTop: insets.top,
    paddingLeft: isWide ? 0 : insets.left,
    paddingRight: insets.right,
  };

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.fill, safeArea, { backgroundColor: colors.page }]}
    >
      <View style={[styles.header, { borderColor: colors.border }]}>
        <View style={[column, gutters]}>
          <ScreenHeader
            title={title}
            caption={caption}
            actions={actions}
            onBack={(back ?? (!isTab || onBack)) ? (onBack ?? goBack) : undefined}
          />
        </View>
      </View>
      {toolbar ? <View style={[column, gutters, styles.toolbar]}>{toolbar}</View> : null}
      {scroll ? (
        <FormScroll padded={padded} contentContainerStyle={column}>
          {children}
        </FormScroll>
      ) : (
        <View style={[styles.fill, column, padded && gutters]}>{children}</View>
      )}
      {footer ? (
        <View
          onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
          style={[styles.footer, { backgroundColor: colors.card, borderColor: colors.border }]}
        >
          <View style={[column, gutters, styles.footerContent]}>{footer}</View>
        </View>
      ) : null}
      {!hasTabBar && (
        <View
          style={{ height: insets.bottom, backgroundColor: footer ? colors.card : undefined }}
        />
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { width: '100%', alignSelf: 'center' },
  header: { borderBottomWidth: 1 },
  toolbar: { gap: spacing.sm, paddingTop: spacing.md, paddingBottom: spacing.xs },
  footer: { borderTopWidth: 1 },
  footerContent: { gap: spacing.sm, paddingVertical: spacing.md },
});
