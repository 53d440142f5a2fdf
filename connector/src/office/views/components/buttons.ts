import { randomUUID } from 'node:crypto';

import { type Content, type Html, html } from './html';

export interface ButtonOptions {
  label: string;
  variant?: 'primary' | 'secondary' | 'text' | 'danger';
  /** Identifies the row of a repeated button for a screen reader. */
  subject?: string;
}

export interface FormOptions extends ButtonOptions {
  path: string;
  fields?: Record<string, string> | [string, string][];
}

function renderLabel({ label, subject }: ButtonOptions): Content {
  return [label, subject && html`<span class="visually-hidden">: ${subject}</span>`];
}

export function renderLinkButton(path: string, options: ButtonOptions): Html {
  return html`<a class="button ${options.variant ?? 'secondary'}" href="${path}"
    >${renderLabel(options)}</a
  >`;
}

export function renderSubmitButton(options: ButtonOptions): Html {
  return html`<button class="button ${options.variant ?? 'primary'}">
    ${renderLabel(options)}
  </button>`;
}

export function renderHiddenFields(fields: FormOptions['fields']): Content {
  return [...new URLSearchParams(fields)].map(
    ([name, value]) => html`<input type="hidden" name="${name}" value="${value}" />`,
  );
}

/** A form that `startJob` handles needs these. */
export function createJobFields(): { jobId: string } {
  return { jobId: randomUUID() };
}

/** A button that posts `fields` to `path`. */
export function renderFormButton(options: FormOptions & { isDownload?: boolean }): Html {
  return html`<form method="post" action="${options.path}" ${options.isDownload && 'data-download'}>
    ${renderHiddenFields(options.fields)}${renderSubmitButton(options)}
  </form>`;
}

/** A button that opens a dialog, whose own button posts the form. */
export function renderConfirmation(
  opener: ButtonOptions,
  form: FormOptions & { title: string; text: string },
  inputs?: Content,
): Html {
  const id = randomUUID();
  return html`<button
      type="button"
      class="button ${opener.variant ?? 'secondary'}"
      popovertarget="${id}"
    >
      ${renderLabel(opener)}
    </button>
    <dialog id="${id}" popover aria-label="${form.title}">
      <form class="stack" method="post" action="${form.path}">
        <h2>${form.title}</h2>
        <p class="muted">${form.text}</p>
        ${inputs}${renderHiddenFields(form.fields)}
        <div class="actions end">
          <button type="button" class="button text" popovertarget="${id}">Cancel</button>
          ${renderSubmitButton(form)}
        </div>
      </form>
    </dialog>`;
}

/** Marks records as entered in the desktop system, or as not entered. */
export function renderEntryButton(
  { keys, isEntered, returnPath }: { keys: string[]; isEntered: boolean; returnPath: string },
  options: ButtonOptions,
): Html {
  const fields: [string, string][] = [
    ['isEntered', String(isEntered)],
    ['returnPath', returnPath],
    ...keys.map((key): [string, string] => ['key', key]),
  ];
  return renderFormButton({ variant: 'text', ...options, path: '/manual-entries', fields });
}
