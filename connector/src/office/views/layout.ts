import type { ServerStatus } from '../state/ServerStatus';
import { type Notice, renderBanner } from './components/blocks';
import { type Content, type Html, html } from './components/html';
import { renderIcon } from './components/icons';
import { formatTime } from './format';
import { type Section, SECTION_NAMES, SECTIONS } from './sections';

export interface Page {
  title: string;
  /** Without it, the sidebar has no links, as during set-up. */
  section?: Section;
  /** Adds a link back to the section's own page. */
  isSubpage?: boolean;
  /** Shown opposite the title. */
  toolbar?: Content;
  content: Content;
}

function renderNavigation(currentSection: Section, { pendingRequestCount }: ServerStatus): Html {
  const links = SECTION_NAMES.map((name) => {
    const { label, path } = SECTIONS[name];
    const hasBadge = name === 'requests' && pendingRequestCount > 0;
    return html`<a href="${path}" aria-current="${name === currentSection ? 'page' : 'false'}">
      ${renderIcon(name)}${label}
      ${hasBadge && html`<span class="badge">${pendingRequestCount}</span>`}
    </a>`;
  });
  return html`<nav aria-label="Pages">${links}</nav>`;
}

function renderConnection({ isConnected, checkedAt, business }: ServerStatus): Html {
  return html`<div class="connection ${isConnected && 'is-connected'}">
    <strong>${isConnected ? 'Connected' : 'Not connected'}</strong>
    ${checkedAt && business && html`<p>Last ${isConnected ? 'checked' : 'reached'} ${formatTime(checkedAt, business.timezone)}</p>`}
  </div>`;
}

function renderBackLink(section: Section): Html {
  const { label, path } = SECTIONS[section];
  return html`<a class="back-link" href="${path}">${renderIcon('previous')}Back to ${label}</a>`;
}

export function renderLayout(
  { title, section, isSubpage, toolbar, content }: Page,
  { status, notice }: { status: ServerStatus; notice: Notice | undefined },
): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title} · Shiftlark Office</title>
        <link rel="icon" href="/assets/logo.svg" />
        <link rel="stylesheet" href="/assets/nunito/index.css" />
        <link rel="stylesheet" href="/assets/office.css" />
        <script type="module" src="/assets/office.js"></script>
      </head>
      <body>
        <header class="sidebar">
          <div class="brand">
            <img src="/assets/logo.svg" alt="" width="36" height="36" />
            <div>
              <strong>Shiftlark</strong>
              <p>${status.business?.name ?? 'Office'}</p>
            </div>
          </div>
          ${section && [renderNavigation(section, status), renderConnection(status)]}
        </header>
        <main class="stack ${!section && 'narrow'}">
          <header class="page-header">
            <div>
              ${section && isSubpage && renderBackLink(section)}
              <h1>${title}</h1>
            </div>
            ${toolbar}
          </header>
          ${notice && html`<div role="status">${renderBanner(notice)}</div>`}${content}
        </main>
      </body>
    </html>`;
}
