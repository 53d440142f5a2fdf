.muted,
.hint {
  color: var(--secondary-text);
}
.hint {
  font-size: 0.875rem;
}
.is-warning {
  color: var(--warning);
  font-weight: 600;
}
.clamp {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}
.visually-hidden,
th.action span {
  position: absolute;
  width: 1px;
  height: 1px;
  min-height: 0;
  padding: 0;
  overflow: hidden;
  clip-path: inset(50%);
  white-space: nowrap;
}
.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: none;
  stroke: currentColor;
  stroke-width: 1.8;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.icon-circle,
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 52px;
  aspect-ratio: 1;
  border-radius: 50%;
  background: var(--tone-container, var(--primary-container));
  color: var(--tone, var(--primary));
}
.avatar {
  width: 32px;
  font-size: 0.8125rem;
  font-weight: 700;
}
.chip,
.badge {
  display: inline-block;
  padding: 2px 10px;
  border-radius: 8px;
  background: var(--tone-container);
  color: var(--tone);
  font-size: 0.8125rem;
  font-weight: 700;
  white-space: nowrap;
}
