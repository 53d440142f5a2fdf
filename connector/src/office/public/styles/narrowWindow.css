@media (width < 860px) {
  body {
    display: block;
    background: var(--background);
  }
  .sidebar {
    position: static;
    height: auto;
  }
  .sidebar nav,
  .page-header,
  .card > header,
  .banner,
  .hero {
    display: flex;
    flex-wrap: wrap;
  }
  main {
    padding-inline: 16px;
  }
  .card {
    overflow-x: auto;
  }
  .field-row,
  .category-fields,
  .search {
    grid-template-columns: minmax(0, 1fr);
  }
}
