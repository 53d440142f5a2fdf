/* In cascade order. */
@import 'styles/theme.css';
@import 'styles/elements.css';
@import 'styles/text.css';
@import 'styles/sidebar.css';
@import 'styles/layout.css';
@import 'styles/cards.css';
@import 'styles/buttons.css';
@import 'styles/forms.css';
@import 'styles/payCategories.css';
@import 'styles/tables.css';
@import 'styles/progress.css';
@import 'styles/narrowWindow.css';
