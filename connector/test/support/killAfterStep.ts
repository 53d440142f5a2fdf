// Bundled with the connector. Kills it after step KILL_AFTER_STEP, where a step is a POST, or a
// write, rename or removal in its directory.
import fs from 'node:fs/promises';
import { syncBuiltinESMExports } from 'node:module';

let stepCount = 0;

function countSteps(operation, isStep) {
  return async (...parameters) => {
    const result = await operation(...parameters);
    if (isStep(...parameters)) stepCount += 1;
    if (stepCount === Number(process.env.KILL_AFTER_STEP)) process.kill(process.pid, 'SIGKILL');
    return result;
  };
}

globalThis.fetch = countSteps(fetch, (_url, { method }) => method === 'POST');
for (const name of ['writeFile', 'rename', 'rm']) {
  fs[name] = countSteps(fs[name], (path) => path.startsWith(process.env.INIT_CWD));
}
syncBuiltinESMExports();
