.category {
  position: relative;
  display: grid;
  gap: 8px;
  padding: 16px 0 12px 48px;
  border-top: 1px solid var(--divider);
}
.category > .avatar {
  position: absolute;
  top: 47px;
}
.category > .actions {
  position: absolute;
  right: -12px;
  bottom: 4px;
  gap: 0;
}
.category-fields {
  display: grid;
  grid-template-columns: minmax(0, 2fr) repeat(3, minmax(140px, 1fr));
  gap: 12px;
}
.category summary {
  width: fit-content;
  color: var(--secondary-text);
  font-size: 0.9375rem;
}
.category details .field-row {
  margin: 8px 0 32px;
}
.days,
.days label {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 6px;
  min-height: 32px;
  font-size: 0.9375rem;
}
.days {
  column-gap: 16px;
}
