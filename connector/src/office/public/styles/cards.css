.card,
.banner,
.question,
.disclosure {
  padding: 18px 22px;
  border-radius: 12px;
  background: var(--tone-container);
}
.card,
.banner.plain {
  background: var(--surface);
  box-shadow: var(--card-shadow);
}
.card,
.question {
  gap: 12px;
}
details.card {
  display: block;
}
details.card > form {
  margin-top: 12px;
}
.banner > div > p > strong,
.question legend,
.disclosure summary {
  color: var(--tone);
  font-weight: 700;
}
.banner.plain > div > p + p {
  color: var(--secondary-text);
}
.disclosure {
  padding-block: 14px;
}
.hero {
  padding: 22px 28px;
  border-radius: 16px;
  background: var(--primary-solid);
  color: var(--on-solid);
  --focus: var(--on-solid);
}
.hero > div > h2 {
  font-size: 2rem;
  line-height: 1.35;
}
.hero .button.secondary {
  border-color: transparent;
}
.empty,
.drop-zone {
  display: flex;
  flex-direction: column;
  align-items: center;
  gap: 12px;
  padding: 48px 24px;
  text-align: center;
}
.empty p {
  max-width: 64ch;
}
.empty h2 {
  margin-bottom: -8px;
}
.drop-zone {
  padding-block: 32px;
  border: 2px dashed var(--outline);
  border-radius: 16px;
  background: var(--surface);
}
.drop-zone.is-active {
  border-color: var(--primary);
  background: var(--primary-container);
}
.facts {
  display: grid;
  grid-template-columns: 96px minmax(0, 1fr);
  gap: 4px 12px;
  padding-top: 12px;
  border-top: 1px solid var(--divider);
  font-size: 0.9375rem;
}
.facts dd {
  white-space: pre-line;
}
.facts dt {
  color: var(--secondary-text);
}
