import type { StoredQuestion } from '../../../questions/QuestionStore';
import { renderCard, renderEmptyState } from '../components/blocks';
import { renderFormButton } from '../components/buttons';
import { type Content, html } from '../components/html';
import { renderTable } from '../components/tables';
import type { Page } from '../layout';
import { renderSettingsPage } from './settingsPage';

const PATH = '/settings/answers';

function renderAnswer({ id, text, choices, answer }: StoredQuestion): Content[] {
  const label = choices.find(({ value }) => value === answer)?.label ?? answer;
  return [
    text,
    html`<strong>${label}</strong>`,
    renderFormButton({
      label: 'Forget',
      variant: 'text',
      subject: text,
      path: PATH,
      fields: { id },
    }),
  ];
}

export function renderAnswersPage(questions: StoredQuestion[]): Page {
  const content =
    questions.length === 0
      ? renderEmptyState({
          icon: 'requests',
          title: 'No answers are remembered yet',
          text: 'When a file raises a question, such as who “Sam W” is, your answer is kept here.',
        })
      : renderCard(
          {
            title: 'Remembered answers',
            description: 'To change one, forget it and send the file again.',
          },
          renderTable(
            ['Question', 'Your answer', { header: 'Forget', kind: 'action' }],
            questions.map(renderAnswer),
          ),
        );
  return renderSettingsPage(PATH, content);
}
