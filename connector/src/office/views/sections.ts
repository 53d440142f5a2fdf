/** The entries of the sidebar. Each key is also the name of an icon. */
export const SECTIONS = {
  today: { label: 'Today', path: '/' },
  files: { label: 'Files', path: '/files' },
  requests: { label: 'Requests', path: '/requests' },
  payDay: { label: 'Pay day', path: '/pay-day' },
  staff: { label: 'Staff', path: '/staff' },
  settings: { label: 'Settings', path: '/settings' },
};
export type Section = keyof typeof SECTIONS;
export const SECTION_NAMES = Object.keys(SECTIONS) as Section[];

export function getSection(path: string): Section {
  return SECTION_NAMES.findLast((name) => path.startsWith(SECTIONS[name].path)) ?? 'today';
}
