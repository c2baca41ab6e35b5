export { SaveLinkScreen as default } from '@/features/save-link/save-link-screen';
