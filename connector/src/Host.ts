/** The process facilities that commands use. Tests inject their own. */
export interface Host {
  environment: NodeJS.ProcessEnv;
  workingDirectory: string;
  /** Writes a line to standard output. */
  printResult: (line: string) => void;
  /** Writes progress, or the reason why a command stopped, to standard error. */
  printStatus: (line: string) => void;
  getCurrentTime: () => Date;
  sleep: (durationMs: number) => Promise<void>;
  openBrowser: (url: string) => Promise<unknown>;
}

export type ExitCode = 0 | 1;
