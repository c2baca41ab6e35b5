// Lets this file import TypeScript modules.
import 'tsx/cjs';

export { default } from '../../apps/mobile/app.config';
