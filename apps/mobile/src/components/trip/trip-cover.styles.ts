import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(({ colors }) => ({
  frame: { overflow: 'hidden', backgroundColor: colors.sunken },
}));
