main {
  width: 100%;
  max-width: 1160px;
  margin: 0 auto;
  padding: 28px 32px 48px;
}
main.narrow {
  max-width: 880px;
}
.stack,
.card,
.question {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
.page-header,
.card > header,
.banner,
.hero {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px 24px;
}
:is(.page-header, .card > header, .banner, .hero) > :first-child {
  min-width: 0;
}
:is(.page-header, .card > header, .banner, .hero) > :not(:first-child) {
  flex: none;
}
.page-header {
  min-height: 44px;
}
.page-header:has(.back-link) {
  align-items: last baseline;
}
.back-link {
  display: inline-flex;
  align-items: center;
  min-height: 24px;
  margin-left: -7px;
  font-size: 0.875rem;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
.actions.end {
  justify-content: flex-end;
}
.actions.sticky {
  position: sticky;
  bottom: 0;
  margin: -12px -4px;
  padding: 12px 4px;
  background: var(--background);
}
