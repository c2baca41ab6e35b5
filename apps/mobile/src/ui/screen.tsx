import { BottomTabBarHeightContext } from 'expo-router/js-tabs';
import { useContext, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from './form-scroll-view';
import { KeyboardAvoider } from './keyboard-avoider';
import { useStyles } from './screen.styles';

export type ScreenProps = {
  header?: ReactNode;
  /** Spans the window below `header`. */
  banner?: ReactNode;
  /** Stays at the bottom, above the keyboard and the home indicator. */
  footer?: ReactNode;
  /** The maximum width of the centred content. */
  width?: 'column' | 'wide';
  /** Leave it off when `children` is a virtualised list. */
  scroll?: boolean;
  /** Adds the gutter and a gap between children. Defaults to `scroll`. */
  padded?: boolean;
  /** Set to false to draw under the status bar. */
  insetTop?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
  children: ReactNode;
};

export function Screen({
  header,
  banner,
  footer,
  width = 'column',
  scroll = false,
  padded = scroll,
  insetTop = true,
  contentStyle,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const safeAreaPadding = {
    paddingTop: insetTop ? insets.top : 0,
    paddingBottom: isAboveTabBar ? 0 : insets.bottom,
    paddingLeft: insets.left,
    paddingRight: insets.right,
  };
  const columnStyle = [styles.centered, styles[width]];
  const bodyStyle = [columnStyle, padded && styles.padded, contentStyle];

  return (
    <KeyboardAvoider bottomInset={safeAreaPadding.paddingBottom} style={styles.screen}>
      <View role="main" style={[styles.fill, safeAreaPadding]}>
        {header ? <View style={columnStyle}>{header}</View> : null}
        {banner}
        {scroll ? (
          <FormScrollView contentContainerStyle={[styles.scrollContent, bodyStyle]}>
            {children}
          </FormScrollView>
        ) : (
          <View style={[styles.fill, bodyStyle]}>{children}</View>
        )}
        {footer ? (
          <View style={styles.footer}>
            <View style={[columnStyle, styles.footerContent]}>{footer}</View>
          </View>
        ) : null}
      </View>
    </KeyboardAvoider>
  );
}
