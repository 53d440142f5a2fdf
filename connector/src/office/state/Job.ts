import type { Notice } from '../views/components/blocks';
import type { Section } from '../views/sections';

/** Where the browser goes after a form. */
export interface Destination {
  path: string;
  notice?: Notice;
}

/** Work that continues after its request, so that a closed tab does not interrupt it. */
export class Job {
  progress = '';
  hasFailed = false;
  /** Never rejects, because no page may be waiting for it. */
  readonly outcome: Promise<Destination | { error: unknown }>;

  constructor(
    /** `formPath` is the page that started the job. */
    readonly description: { title: string; section: Section; formPath: string },
    task: (reportProgress: (message: string) => void) => Promise<Destination>,
  ) {
    this.outcome = task((message) => {
      this.progress = message;
    }).catch((error: unknown) => {
      this.hasFailed = true;
      return { error };
    });
  }
}
