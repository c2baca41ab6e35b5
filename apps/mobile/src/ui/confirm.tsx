import { createContext, useCallback, useContext, useState, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { Button } from './button';
import { useStyles } from './confirm.styles';
import { Overlay } from './overlay/overlay';
import { Text } from './text';

type ConfirmOptions = {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
};

type RequestConfirmation = (options: ConfirmOptions) => Promise<boolean>;
type ConfirmRequest = ConfirmOptions & { resolve: (isConfirmed: boolean) => void };

const ConfirmContext = createContext<RequestConfirmation | null>(null);

type ConfirmProviderProps = {
  /** Receives the dialog, which must be rendered inside the overlay host. */
  children: (dialog: ReactNode) => ReactNode;
};

export function ConfirmProvider({ children }: ConfirmProviderProps): ReactNode {
  const styles = useStyles();
  const [request, setRequest] = useState<ConfirmRequest | null>(null);
  const requestConfirmation = useCallback<RequestConfirmation>(
    (options) => new Promise((resolve) => setRequest({ ...options, resolve })),
    [],
  );

  function resolveRequest(isConfirmed: boolean): void {
    setRequest(null);
    request?.resolve(isConfirmed);
  }

  const dialog = (
    <Overlay
      visible={request !== null}
      onClose={() => resolveRequest(false)}
      label={request?.title ?? ''}
      placement="center"
    >
      {request && (
        <ScrollView
          alwaysBounceVertical={false}
          style={styles.dialog}
          contentContainerStyle={styles.content}
        >
          <Text role="heading" aria-level={2} variant="heading">
            {request.title}
          </Text>
          {request.message ? <Text>{request.message}</Text> : null}
          <View style={styles.buttons}>
            <Button
              label={request.confirmLabel}
              variant={request.destructive ? 'danger' : 'primary'}
              onPress={() => resolveRequest(true)}
            />
            <Button
              label={request.cancelLabel ?? 'Cancel'}
              variant="outline"
              onPress={() => resolveRequest(false)}
            />
          </View>
        </ScrollView>
      )}
    </Overlay>
  );

  return <ConfirmContext value={requestConfirmation}>{children(dialog)}</ConfirmContext>;
}

/** Returns a function that opens a dialog and resolves to whether the user confirmed. */
export function useConfirm(): RequestConfirmation {
  const requestConfirmation = useContext(ConfirmContext);
  if (!requestConfirmation) throw new Error('useConfirm requires a UiProvider ancestor.');
  return requestConfirmation;
}
