export { PasteMessageScreen as default } from '@/features/paste-message/paste-message-screen';
