.sidebar {
  position: sticky;
  top: 0;
  display: flex;
  flex-direction: column;
  gap: 24px;
  height: 100vh;
  padding: 28px 12px 24px;
  overflow-y: auto;
  background: var(--sidebar);
  color: var(--on-solid);
  --focus: var(--on-solid);
}
.sidebar p {
  color: #c5dcee;
  font-size: 0.875rem;
  line-height: 1.25;
  overflow-wrap: anywhere;
}
.brand {
  display: flex;
  align-items: center;
  gap: 10px;
  padding: 0 8px;
}
.brand strong {
  font-size: 1.25rem;
  line-height: 1.2;
}
.sidebar nav {
  display: grid;
  gap: 4px;
}
.sidebar a {
  display: flex;
  align-items: center;
  gap: 12px;
  min-height: 44px;
  padding: 0 12px;
  border-radius: 12px;
  color: inherit;
  font-weight: 600;
  text-decoration: none;
}
.sidebar a:hover {
  background: rgb(255 255 255 / 10%);
}
.sidebar a[aria-current='page'] {
  background: var(--primary-solid);
  font-weight: 700;
}
.badge {
  margin-left: auto;
  padding: 1px 8px;
  background: #ffebd2;
  color: #a34e00;
}
.connection {
  position: relative;
  margin-top: auto;
  padding-left: 30px;
  font-size: 0.875rem;
}
.connection::before {
  content: '';
  position: absolute;
  top: 6px;
  left: 13px;
  width: 9px;
  height: 9px;
  border-radius: 50%;
  background: #ffb870;
}
.connection.is-connected::before {
  background: #7bd99a;
}
