import { type Html, html } from './html';

const PATHS = {
  today: 'M4 11l8-7 8 7v9h-5v-6H9v6H4z',
  files: 'M6 3h8l5 5v13H6zM14 3v5h5M9.5 13h6M9.5 17h6',
  requests: 'M4 5h16v12H10l-4 4v-4H4zM9 11l2 2 4-4',
  payDay: 'M12 3a9 9 0 100 18 9 9 0 000-18zM12 7v5l3 2',
  staff:
    'M9 5a3 3 0 100 6 3 3 0 000-6zM3 20c0-3 2.5-5 6-5s6 2 6 5M16 5a3 3 0 010 6M18 15.5c2 .7 3 2.3 3 4.5',
  settings:
    'M4 7h9M19 7h1M16 4.5a2.5 2.5 0 100 5 2.5 2.5 0 000-5zM4 17h1M11 17h9M8 14.5a2.5 2.5 0 100 5 2.5 2.5 0 000-5z',
  upload: 'M12 16V4M7 9l5-5 5 5M4 16v4h16v-4',
  alert: 'M12 4l9 15H3zM12 10v4M12 16.5v.01',
  previous: 'M15 6l-6 6 6 6',
  next: 'M9 6l6 6-6 6',
};
export type IconName = keyof typeof PATHS;

export function renderIcon(name: IconName): Html {
  return html`<svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
    <path d="${PATHS[name]}" />
  </svg>`;
}
