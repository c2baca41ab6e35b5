import {
  createContext,
  startTransition,
  useCallback,
  useContext,
  useDeferredValue,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoider } from './keyboard-avoider';
import { useHasOpenOverlay } from './overlay/overlay-stack';
import { ToastBar, type Toast, type ToastAction } from './toast-bar';
import { useStyles } from './toast.styles';

type ShowToast = (message: string, action?: ToastAction) => void;

const ToastContext = createContext<ShowToast | null>(null);

/** Above the tab bar, or at the top of the window while a sheet covers the bottom. */
function ToastPosition({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasOpenOverlay = useDeferredValue(useHasOpenOverlay());
  return (
    <View
      role="status"
      style={[styles.area, hasOpenOverlay && [styles.topArea, { paddingTop: insets.top }]]}
    >
      {children}
    </View>
  );
}

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const [toast, setToast] = useState<Toast | null>(null);
  const showToast = useCallback<ShowToast>((message, action) => {
    // The change that the toast reports is painted first.
    startTransition(() => {
      setToast((previous) => ({ key: (previous?.key ?? 0) + 1, message, action, visible: true }));
    });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);
  // An action may show another toast, which must stay visible.
  const dismissToast = useCallback((dismissedToast: Toast) => {
    setToast((current) => (current === dismissedToast ? { ...current, visible: false } : current));
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardAvoider bottomInset={0} style={styles.layer}>
        <ToastPosition>
          {toast && <ToastBar key={toast.key} toast={toast} onDismiss={dismissToast} />}
        </ToastPosition>
      </KeyboardAvoider>
    </ToastContext>
  );
}

/** Returns a function that shows a short message, with an optional action such as Undo. */
export function useToast(): ShowToast {
  const showToast = useContext(ToastContext);
  if (!showToast) throw new Error('useToast requires a UiProvider ancestor.');
  return showToast;
}
