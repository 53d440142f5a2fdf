import { setTimeout } from 'node:timers/promises';

import open from 'open';

import { runProgram } from './program';

process.exitCode = await runProgram(process.argv.slice(2), {
  environment: process.env,
  // `npm run` changes to the repository root, and stores the original directory in INIT_CWD.
  workingDirectory: process.env.INIT_CWD ?? process.cwd(),
  printResult: console.log,
  printStatus: console.error,
  getCurrentTime: () => new Date(),
  sleep: setTimeout,
  openBrowser: open,
});
