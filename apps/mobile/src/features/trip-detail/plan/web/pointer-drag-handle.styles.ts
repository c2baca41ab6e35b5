import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({
  // Without this, a touch browser scrolls the list instead of dragging the row.
  handle: { touchAction: 'none' },
}));
