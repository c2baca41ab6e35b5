import { existsSync } from 'node:fs';

/** Returns `process.env` after loading `.env`, if present. Variables already set take precedence. */
export function loadEnvironment(): NodeJS.ProcessEnv {
  if (existsSync('.env')) process.loadEnvFile('.env');
  return process.env;
}
