/* The colours are those of frontend/src/constants/theme.ts. */
:root {
  color-scheme: light dark;
  --background: light-dark(#f3f6fa, #10151b);
  --surface: light-dark(#ffffff, #1a212a);
  --text: light-dark(#17202b, #e6eaf0);
  --secondary-text: light-dark(#566273, #a9b4c2);
  --outline: light-dark(#737f8f, #7d8998);
  --divider: light-dark(#dde3eb, #2f3945);
  --sidebar: #0b4469;
  --on-solid: #ffffff;
  --primary: light-dark(#006cab, #8ccbff);
  --primary-container: light-dark(#d8e9f9, #153a57);
  --primary-solid: light-dark(#006cab, #0f74b8);
  --warning: light-dark(#a34e00, #ffb870);
  --warning-container: light-dark(#ffebd2, #472c0e);
  --error: light-dark(#b3261e, #ffb4ab);
  --error-container: light-dark(#fce4e1, #4f1d1a);
  --error-solid: light-dark(#b3261e, #c9372d);
  --card-shadow: 0 1px 2px rgb(23 32 43 / 14%);
}

.info {
  --tone: var(--primary);
  --tone-container: var(--primary-container);
}
.success {
  --tone: light-dark(#17753f, #7bd99a);
  --tone-container: light-dark(#dcf3e3, #153b25);
}
.warning {
  --tone: var(--warning);
  --tone-container: var(--warning-container);
}
.error {
  --tone: var(--error);
  --tone-container: var(--error-container);
}
.leave {
  --tone: light-dark(#00696e, #7fd5da);
  --tone-container: light-dark(#d5f1f1, #10393c);
}
.neutral {
  --tone: light-dark(#4a5565, #a9b4c2);
  --tone-container: light-dark(#e6eaf0, #2a333f);
}
.plain {
  --tone: var(--text);
  --tone-container: var(--surface);
}
