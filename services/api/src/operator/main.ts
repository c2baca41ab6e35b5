import { createAdapters } from '../create-adapters';
import { closeContext, createContext } from '../create-context';
import { DomainError } from '../domain/domain-error';
import { loadEnvironment } from '../environment';
import { createLogger } from '../logger';
import { parseSettings } from '../settings';
import { exitWithError } from '../startup-error';
import { runCommand } from './commands';

try {
  const settings = parseSettings(loadEnvironment());
  const context = createContext(settings, createAdapters(settings), createLogger('warn'));
  console.log(await runCommand(context, process.argv.slice(2)));
  await closeContext(context);
} catch (error) {
  exitWithError(error instanceof DomainError ? error.message : error);
}
