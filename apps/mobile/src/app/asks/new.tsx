export { AskComposerScreen as default } from '@/features/asks/ask-composer/ask-composer-screen';
