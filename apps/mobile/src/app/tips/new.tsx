export { TipComposerScreen as default } from '@/features/tips/tip-composer-screen';
