import { useIsFocused } from 'expo-router';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { Animated, View, useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { FormScrollView } from './form-scroll-view';
import { IconButton } from './icon-button';
import { memoWhileHidden } from './overlay/memo-while-hidden';
import { Overlay } from './overlay/overlay';
import { useDragToClose } from './overlay/use-drag-to-close';
import { useStyles } from './sheet.styles';
import { Text } from './text';

const TALL_HEIGHT_RATIO = 0.85;

type SheetProps = {
  visible: boolean;
  onClose: () => void;
  title: string;
  /** Stays below the scrolling content, above the keyboard. */
  footer?: ReactNode;
  /** Gives `children`, such as a list or a map, a fixed tall area with no scrolling or padding. */
  tall?: boolean;
  children: ReactNode;
};

/**
 * A bottom sheet. It renders in a portal, so `children` see no context of the calling screen and
 * get new props one render late. An input must therefore read its value from inside the sheet, as
 * `FormTextField` does: a late value moves the caret on a phone.
 */
export const Sheet = memoWhileHidden(function Sheet({
  visible,
  ...panelProps
}: SheetProps): ReactNode {
  // A link or a share can open another screen at any time, which the sheet must not cover.
  const isScreenFocused = useIsFocused();
  return (
    <Overlay
      visible={visible && isScreenFocused}
      onClose={panelProps.onClose}
      label={panelProps.title}
      placement="bottom"
    >
      <SheetPanel {...panelProps} />
    </Overlay>
  );
});

function SheetPanel({
  onClose,
  title,
  footer,
  tall,
  children,
}: Omit<SheetProps, 'visible'>): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const { translateY, panHandlers } = useDragToClose(onClose);

  return (
    <Animated.View
      style={[
        styles.panel,
        tall && { height: windowHeight * TALL_HEIGHT_RATIO },
        { paddingBottom: insets.bottom, transform: [{ translateY }] },
      ]}
    >
      <View {...panHandlers}>
        <View style={styles.handle} />
        <View style={styles.titleRow}>
          <Text
            role="heading"
            aria-level={2}
            variant="heading"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          <IconButton icon={X} color="textMuted" label="Close" onPress={() => onClose()} />
        </View>
      </View>
      {tall ? (
        <View style={styles.tallContent}>{children}</View>
      ) : (
        <FormScrollView alwaysBounceVertical={false} contentContainerStyle={styles.content}>
          {children}
        </FormScrollView>
      )}
      {footer ? <View style={styles.footer}>{footer}</View> : null}
    </Animated.View>
  );
}
