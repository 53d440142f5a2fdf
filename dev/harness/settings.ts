import dotenv from 'dotenv';

dotenv.config({ path: new URL('../../.env', import.meta.url), quiet: true });

/** Reads a development setting from the environment, or else from the repository's `.env`. */
export function readSetting(name: string): string | undefined {
  return process.env[name];
}
