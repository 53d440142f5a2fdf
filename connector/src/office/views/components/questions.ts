import { truncateList } from '../../../formatting';
import { formatRowNumbers } from '../../../questions/formatQuestion';
import type { Question } from '../../../questions/Question';
import { type FormOptions, renderHiddenFields, renderSubmitButton } from './buttons';
import { renderInput, renderRadioCards } from './fields';
import { type Content, type Html, html } from './html';

const MAX_RECORD_COUNT = 30;

function describeRetention({ isSingleUse }: { isSingleUse?: boolean }): string {
  return isSingleUse ? 'Only this time' : 'Remembered for next time';
}

function renderQuestion({ id, text, rowNumbers, records, choices, typedValue }: Question): Html {
  return html`<fieldset class="question warning">
    <legend>${text}</legend>
    ${rowNumbers.length > 0 && html`<p>${formatRowNumbers(rowNumbers)}</p>`}
    ${
      records.length > 0 &&
      html`<ul>
        ${truncateList(records, MAX_RECORD_COUNT).map((record) => html`<li>${record}</li>`)}
      </ul>`
    }
    ${
      choices.length > 0 &&
      renderRadioCards(
        id,
        choices.map((choice) => ({ ...choice, hint: describeRetention(choice) })),
      )
    }
    ${typedValue && renderInput({ values: {} }, { name: id, label: typedValue.label, hint: describeRetention(typedValue) })}
  </fieldset>`;
}

/** `saveAnswers` reads this form. */
export function renderQuestions(questions: Question[], form: FormOptions): Content {
  if (questions.length === 0) return null;
  return html`<form class="stack" method="post" action="${form.path}">
    ${questions.map(renderQuestion)}${renderHiddenFields(form.fields)}
    <div class="actions">${renderSubmitButton(form)}</div>
  </form>`;
}
