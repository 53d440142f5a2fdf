import { type Content, type Html, html } from './html';
import { type IconName, renderIcon } from './icons';

export type Tone = 'info' | 'success' | 'warning' | 'error' | 'leave' | 'neutral';

export interface Notice {
  /** `plain` is a white card. */
  tone: Tone | 'plain';
  title: string;
  lines?: string[];
}

export function renderBanner({ tone, title, lines = [] }: Notice, action?: Content): Html {
  return html`<div class="banner ${tone}">
    <div>
      <p><strong>${title}</strong></p>
      ${lines.map((line) => html`<p>${line}</p>`)}
    </div>
    ${action}
  </div>`;
}

/** `message` can have several lines. */
export function renderFailure(title: string, message: string | undefined): Content {
  return (
    message &&
    html`<div role="alert">
      ${renderBanner({ tone: 'error', title, lines: message.split('\n') })}
    </div>`
  );
}

export function renderHero(
  text: { label: string; figure: string; detail: string },
  action: Content,
): Html {
  return html`<section class="hero">
    <div>
      <p>${text.label}</p>
      <h2>${text.figure}</h2>
      <p>${text.detail}</p>
    </div>
    ${action}
  </section>`;
}

export function renderCard(
  { title, description, action }: { title: string; description?: string; action?: Content },
  ...content: Content[]
): Html {
  return html`<section class="card">
    <header>
      <div>
        <h2>${title}</h2>
        ${description && html`<p class="muted">${description}</p>`}
      </div>
      ${action}
    </header>
    ${content}
  </section>`;
}

export function renderEmptyState(
  { icon, title, text }: { icon: IconName; title: string; text: string },
  action?: Content,
): Html {
  return html`<section class="card empty">
    <span class="icon-circle">${renderIcon(icon)}</span>
    <h2>${title}</h2>
    <p class="muted">${text}</p>
    ${action}
  </section>`;
}

export function renderChip(tone: Tone, text: string): Html {
  return html`<span class="chip ${tone}">${text}</span>`;
}

export function renderReplacement(previousText: string | null | undefined, text: string): Html {
  if (!previousText) return html`<ins>${text}</ins>`;
  return html`<del><span class="visually-hidden">was </span>${previousText}</del>
    <ins>${text}</ins>`;
}
