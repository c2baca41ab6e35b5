export { AnswerComposerScreen as default } from '@/features/asks/answer-composer/answer-composer-screen';
