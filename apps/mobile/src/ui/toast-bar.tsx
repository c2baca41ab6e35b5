import { durations } from '@wayword/tokens';
import { memo, type ReactNode } from 'react';
import { Snackbar } from 'react-native-paper';

import { useStyles } from './toast.styles';

export type ToastAction = { label: string; onPress: () => void };
export type Toast = { key: number; message: string; action?: ToastAction; visible: boolean };

type ToastBarProps = { toast: Toast; onDismiss: (toast: Toast) => void };

export const ToastBar = memo(function ToastBar({ toast, onDismiss }: ToastBarProps): ReactNode {
  const styles = useStyles();
  return (
    <Snackbar
      visible={toast.visible}
      duration={toast.action ? durations.toastWithAction : durations.toast}
      action={toast.action && { ...toast.action, contentStyle: styles.action }}
      onDismiss={() => onDismiss(toast)}
      wrapperStyle={styles.wrapper}
      style={styles.toast}
    >
      {toast.message}
    </Snackbar>
  );
});
