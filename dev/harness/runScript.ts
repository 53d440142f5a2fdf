import { execFile } from 'node:child_process';

import { REPOSITORY_DIRECTORY } from './paths';

interface ScriptResult {
  exitCode: number | null;
  stdout: string;
  stderr: string;
}

/** Runs Node to its end, in the repository's directory. */
export function runNode(
  nodeArguments: string[],
  environment: NodeJS.ProcessEnv,
): Promise<ScriptResult> {
  return new Promise((resolve) => {
    const childProcess = execFile(
      process.execPath,
      nodeArguments,
      { cwd: REPOSITORY_DIRECTORY, env: { ...process.env, ...environment } },
      (_error, stdout, stderr) => resolve({ exitCode: childProcess.exitCode, stdout, stderr }),
    );
  });
}

/** Runs a TypeScript entry point to its end. `scriptPath` is relative to the repository. */
export function runScript(
  scriptPath: string,
  scriptArguments: string[],
  environment: NodeJS.ProcessEnv,
): Promise<ScriptResult> {
  return runNode(['--import', 'tsx', scriptPath, ...scriptArguments], environment);
}
