import { createHash } from 'node:crypto';

import { APP_ACTIVATION_URL } from '@shiftlark/domain/activationLink';

const STYLE_SHEET = `
  body { margin: 0; background: #f3f6fa; color: #17202b; font: 1rem/1.5 system-ui, sans-serif; text-align: center; }
  h1 { margin: 0; padding: 56px 16px 120px; border-radius: 0 0 40px 40px; background: #006cab; color: #fff; font-size: 2.25rem; }
  main { box-sizing: border-box; width: 92%; max-width: 440px; margin: -80px auto 16px; padding: 24px; border-radius: 24px; background: #fff; }
  h2 { margin: 0; }
  a { display: block; margin: 24px 0; padding: 12px; border-radius: 12px; background: #006cab; color: #fff; font-weight: bold; text-decoration: none; }
  small { color: #566273; font-size: 0.875rem; }
`;

// The link needs a tap: without the app, an automatic redirect would show a browser error.
const SCRIPT = `
  onhashchange = () => { document.querySelector('a').href = '${APP_ACTIVATION_URL}?' + location.hash.slice(1); };
  onhashchange();
`;

function buildHashSource(content: string): string {
  return `'sha256-${createHash('sha256').update(content).digest('base64')}'`;
}

export const ACTIVATION_PAGE_HEADERS = {
  'content-type': 'text/html; charset=utf-8',
  'content-security-policy': `default-src 'none'; frame-ancestors 'none'; style-src ${buildHashSource(STYLE_SHEET)}; script-src ${buildHashSource(SCRIPT)}`,
};

export const ACTIVATION_PAGE_HTML = `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Your Shiftlark invitation</title>
<style>${STYLE_SHEET}</style>
</head>
<body>
<header><h1>Shiftlark</h1></header>
<main>
  <h2>Set your password</h2>
  <p>Open the app to choose one. Your other details are filled in for you.</p>
  <a>Open Shiftlark</a>
  <small>Don’t have it yet? Get Shiftlark from the App Store or Google Play, then come back to this page.</small>
</main>
<script>${SCRIPT}</script>
</body>
</html>
`;
