/** Answers the first question that the `questions` command lists. */
export async function answerQuestion(cli, answer) {
  const { resultLines } = await cli.runCommand(['questions']);
  const [, id] = /run answer (\S+)/.exec(resultLines.join('\n'));
  return cli.runCommand(['answer', id, answer]);
}
