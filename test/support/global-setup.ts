import { createTemplateDatabase } from './database';

export default createTemplateDatabase;
