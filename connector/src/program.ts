import { Command, CommanderError, Option, type OptionValues } from 'commander';

import { runExport } from './commands/export';
import { runCopyExport, runListExports } from './commands/exportHistory';
import { runInit } from './commands/init';
import { runInvite } from './commands/invite';
import type * as officeCommand from './commands/office';
import { runAnswer, runQuestions } from './commands/questions';
import { runReceiveExports } from './commands/receiveExports';
import { runSync } from './commands/sync';
import { ConnectorError, describeFailure } from './errors';
import type { ExitCode, Host } from './Host';
import { LAYOUT_NAMES } from './payroll/layoutSettings';

/** Without `--`, npm turns options into environment variables, so a dry run would publish. */
function assertOptionsForwarded({ environment }: Host): void {
  if (!environment.npm_config_dry_run && !environment.npm_config_directory) return;
  throw new ConnectorError(
    'npm did not pass your options on. Put -- after "connector", and in PowerShell type npm.cmd in place of npm.',
  );
}

/** Imports Office on demand, because its modules would slow every command's start-up. */
const runOffice: typeof officeCommand.runOffice = async (...parameters) => {
  const command = await import('./commands/office');
  return command.runOffice(...parameters);
};

/** Runs one command line and returns its exit code. */
export async function runProgram(commandArguments: string[], host: Host): Promise<number> {
  let exitCode = 0;
  const program = new Command('connector')
    .description('Links your desktop rostering and payroll program to Shiftlark')
    .exitOverride()
    .configureOutput({
      writeOut: (text) => host.printResult(text.trimEnd()),
      writeErr: (text) => host.printStatus(text.trimEnd()),
    });

  function addCommand<Options extends OptionValues>(
    name: string,
    runCommand: (host: Host, options: Options, operands: string[]) => Promise<ExitCode>,
  ): Command {
    const command: Command = program
      .command(name)
      .option('--directory <folder>', 'the folder that holds the inbox and the outbox', '.')
      .action(async () => {
        exitCode = await runCommand(host, command.opts<Options>(), command.args);
      });
    return command;
  }

  addCommand('office', runOffice)
    .description('Opens the connector in your browser, and syncs the inbox while it runs')
    .option('--no-open', 'only print the address');

  addCommand('init', runInit).description(
    'Creates the folders, a template for each kind of file, and connector.json',
  );

  addCommand('sync', runSync)
    .description(
      'Publishes the inbox, then writes new requests, posted shifts and clock events to the outbox',
    )
    .option('--watch', 'keep running, and look again every 30 seconds')
    .option('--dry-run', 'only report what would be added, changed and cancelled')
    .option('--allow-mass-cancel', 'accept a file that cancels most shifts or leave in its dates')
    .option('--amend-pay-slips', 'accept a file without a Pay run ID that changes published slips');

  addCommand('questions', runQuestions).description(
    'Lists the questions that need an answer, and the answers that are remembered',
  );

  addCommand('answer', runAnswer)
    .description('Answers a question, then publishes the files that were waiting for it')
    .argument('<question>', 'the id that is shown with the question')
    .argument('<answer...>', 'such as yes or no');

  addCommand('export', runExport)
    .description('Pay day: writes the hours that payroll has not had yet, and lists the exceptions')
    .requiredOption('--from <date>', 'the first day of the pay period, such as 2027-03-08')
    .requiredOption('--to <date>', 'the last day of the pay period')
    .option('--dry-run', 'only show the hours, leave and exceptions');

  addCommand('exports', runListExports).description('Lists earlier exports, with their ids');

  addCommand('copy-export', runCopyExport)
    .description('Writes an earlier export again, into the copies folder')
    .requiredOption('--id <id>', 'the id that exports shows')
    .addOption(new Option('--layout <layout>', 'another payroll layout').choices(LAYOUT_NAMES));

  addCommand('receive-exports', runReceiveExports).description(
    'Makes this the one folder that receives hours and requests, in place of another',
  );

  addCommand('invite', runInvite)
    .description('Writes a printable page of activation codes for everyone who has not activated')
    .option('--employee-number <number>', 'only this employee; also resets a forgotten password');

  try {
    assertOptionsForwarded(host);
    await program.parseAsync(commandArguments, { from: 'user' });
    return exitCode;
  } catch (error) {
    if (error instanceof CommanderError) return error.exitCode;
    host.printStatus(describeFailure(error));
    return 1;
  }
}
