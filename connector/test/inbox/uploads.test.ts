import { describe, expect } from 'vitest';

import { employeesFile } from '../../src/inbox/kinds/employees/employees';
import { listSourceColumns, previewFile, sendFile } from '../../src/inbox/uploads';
import { listEmployees } from '../support/employeeFiles';
import { it } from '../support/fixtures';
import { answerQuestion } from '../support/questions';

function createSource(text, name = 'Staff list') {
  return { name, kind: employeesFile, bytes: Buffer.from(text), encoding: 'utf-8' };
}

function sendSource(cli, source) {
  return cli.runInSession(async (session) => {
    const results = [];
    for await (const result of sendFile(session, source)) results.push(result);
    return results;
  });
}

it('lists the columns of an unknown layout with sample values', async ({ cli }) => {
  const source = createSource('Personal\nNummer\tVorname\n1\tJo\n2\tJo');

  const columns = await cli.runInSession(({ configuration }) =>
    listSourceColumns(source, configuration),
  );

  expect(columns).toEqual([
    { header: 'Nummer', samples: ['1', '2'], matchedHeaders: [] },
    { header: 'Vorname', samples: ['Jo'], matchedHeaders: [] },
  ]);
});

it('previews a file without publishing it', async ({ cli, connector }) => {
  const result = await cli.runInSession((session) =>
    previewFile(session, createSource('Staff ID\tName\n1\tJo Li')),
  );

  expect(result.summary).toContain('1 employee would be added');
  expect(await listEmployees(connector)).toEqual([]);
});

describe('sendFile', () => {
  it('keeps a name with path separators inside processed', async ({ cli }) => {
    await sendSource(cli, createSource('Staff ID,Name\n1,Jo Li', '../staff.csv'));

    expect(cli.listFiles('processed')).toEqual(['_._staff.csv']);
  });

  it('retries a waiting file with its chosen kind and encoding', async ({ cli, connector }) => {
    cli.writeConfiguration({ encoding: 'windows-1252' });
    await sendSource(cli, createSource('Staff ID,Name\n1,Jo Li\nZOE,Zoë Wu'));

    await answerQuestion(cli, 'yes');

    expect(await listEmployees(connector)).toContainEqual(
      expect.objectContaining({ firstName: 'Zoë' }),
    );
  });
});
