import { type Content, type Html, html } from '../components/html';
import type { Page } from '../layout';

interface Tab {
  label: string;
  path: string;
}

const SETTINGS_TABS: Tab[] = [
  { label: 'Business', path: '/settings' },
  { label: 'Payroll file', path: '/settings/payroll' },
  { label: 'Pay rules', path: '/settings/pay-rules' },
  { label: 'Answers', path: '/settings/answers' },
];

export function renderTabs(label: string, tabs: Tab[], currentPath: string): Html {
  return html`<nav class="tabs" aria-label="${label}">
    ${tabs.map((tab) => html`<a href="${tab.path}" aria-current="${String(tab.path === currentPath)}">${tab.label}</a>`)}
  </nav>`;
}

export function renderSettingsPage(path: string, content: Content): Page {
  return {
    title: 'Settings',
    section: 'settings',
    toolbar: renderTabs('Kinds of settings', SETTINGS_TABS, path),
    content,
  };
}
