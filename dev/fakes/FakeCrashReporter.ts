import type { CrashReporter } from '@shiftlark/frontend/src/services/crashReports';

export class FakeCrashReporter implements CrashReporter {
  readonly errors: Error[] = [];

  recordError = (error: Error): void => {
    this.errors.push(error);
  };
}
