import type { DirectoryOptions } from '../directory/paths';
import { formatCount } from '../formatting';
import type { ExitCode, Host } from '../Host';
import { saveInvitations } from '../invitations/saveInvitations';
import { runInSession } from '../session';

interface InviteOptions extends DirectoryOptions {
  employeeNumber?: string;
}

export async function runInvite(host: Host, options: InviteOptions): Promise<ExitCode> {
  const result = await runInSession(host, options, (session) =>
    saveInvitations(session, { ...options, reportProgress: host.printStatus }),
  );
  if (!result) {
    host.printResult('Every current employee has activated, so there is nobody to invite.');
    return 0;
  }

  const { invitationCount, pagePath } = result;
  host.printResult(`Saved ${formatCount(invitationCount, 'invitation')} in ${pagePath}`);
  host.printResult('Open the page and print it. These codes replace any earlier ones.');
  return 0;
}
