import { durations } from '@wayword/tokens';
import {
  createContext,
  startTransition,
  useCallback,
  useContext,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { AccessibilityInfo, View } from 'react-native';
import { Snackbar } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { KeyboardAvoider } from './keyboard-avoider';
import { useHasOpenOverlay } from './overlay/overlay-stack';
import { useStyles } from './toast.styles';

type ToastAction = { label: string; onPress: () => void };
type ShowToast = (message: string, action?: ToastAction) => void;
type Toast = { key: number; message: string; action?: ToastAction; visible: boolean };

const ToastContext = createContext<ShowToast | null>(null);

export function ToastProvider({ children }: PropsWithChildren): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const hasOpenOverlay = useHasOpenOverlay();
  const [toast, setToast] = useState<Toast | null>(null);
  const showToast = useCallback<ShowToast>((message, action) => {
    // The change that the toast reports is painted first.
    startTransition(() => {
      setToast((previous) => ({ key: (previous?.key ?? 0) + 1, message, action, visible: true }));
    });
    AccessibilityInfo.announceForAccessibility(message);
  }, []);

  return (
    <ToastContext value={showToast}>
      {children}
      <KeyboardAvoider bottomInset={0} style={styles.layer}>
        <View role="status" style={styles.area}>
          {toast && (
            <Snackbar
              key={toast.key}
              visible={toast.visible}
              duration={toast.action ? durations.toastWithAction : durations.toast}
              action={toast.action && { ...toast.action, contentStyle: styles.action }}
              // An action may show another toast, which must stay visible.
              onDismiss={() =>
                setToast((current) => (current === toast ? { ...toast, visible: false } : current))
              }
              wrapperStyle={hasOpenOverlay && { top: insets.top }}
              style={styles.toast}
            >
              {toast.message}
            </Snackbar>
          )}
        </View>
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
