export { AnswerLinkScreen as default } from '@/features/asks/answer-link-screen';
