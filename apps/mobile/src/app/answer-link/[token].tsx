export { AnswerLinkScreen as default } from '@/features/answer-link/answer-link-screen';
