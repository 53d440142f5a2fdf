/** Answers the first question that the `questions` command lists. */
export async function answerQuestion(computer, answer) {
  const { resultLines } = await computer.runCommand(['questions']);
  const [, id] = /run answer (\S+)/.exec(resultLines.join('\n'));
  return computer.runCommand(['answer', id, answer]);
}
