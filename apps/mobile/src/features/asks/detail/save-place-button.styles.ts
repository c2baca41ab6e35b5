import { createStyles } from '@/ui/theme/create-styles';

export const useStyles = createStyles(() => ({ button: { maxWidth: '50%' } }));
