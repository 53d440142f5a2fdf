import { readdir } from 'node:fs/promises';

/** Imports the modules in `directoryUrl` whose file names start with `namePrefix`, in name order. */
export async function importDirectory<Module>(
  directoryUrl: URL,
  namePrefix = '',
): Promise<Module[]> {
  const fileNames = (await readdir(directoryUrl))
    .filter((name) => name.startsWith(namePrefix))
    .sort();
  if (fileNames.length === 0)
    throw new Error(`No file in ${directoryUrl.pathname} starts with namePrefix (${namePrefix})`);
  return Promise.all(
    fileNames.map((name) => import(new URL(name, directoryUrl).href) as Promise<Module>),
  );
}
