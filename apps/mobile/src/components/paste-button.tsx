import { getStringAsync } from 'expo-clipboard';
import ClipboardPaste from 'lucide-react-native/icons/clipboard-paste';
import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/ui/button';
import { useToast } from '@/ui/toast';

type PasteButtonProps = Pick<ButtonProps, 'variant'> & { onPaste: (text: string) => void };

export function PasteButton({ variant = 'text', onPaste }: PasteButtonProps): ReactNode {
  const showToast = useToast();

  async function pasteText(): Promise<void> {
    // A browser rejects if the user refuses access, and iOS then gives an empty string.
    const text = await getStringAsync().catch(() => '');
    if (text === '') showToast('Nothing was pasted. Copy it again, or paste into the field.');
    else onPaste(text);
  }

  return (
    <Button
      label="Paste"
      icon={ClipboardPaste}
      variant={variant}
      size="small"
      onPress={pasteText}
    />
  );
}
