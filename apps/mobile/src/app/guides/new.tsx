export { DraftGuideEditor as default } from '@/features/guides/draft-guide-editor';
