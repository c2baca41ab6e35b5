export { AnswerComposerScreen as default } from '@/features/answers/answer-composer-screen';
