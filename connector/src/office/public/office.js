/* global document, window */

const dropZone = document.querySelector('.drop-zone');

/** Shows that the next page is loading, and ignores clicks until it has. */
function setBusy(isBusy) {
  document.body.classList.toggle('is-busy', isBusy);
}

function submitUpload({ files, cells }) {
  if (files) dropZone.elements.file.files = files;
  else dropZone.elements.file.value = '';
  dropZone.elements.cells.value = cells ?? '';
  dropZone.requestSubmit();
}

/** Accepts a file or cells anywhere on the page, because a file that misses the zone would replace it. */
function enableDropZone() {
  dropZone.elements.file.addEventListener('change', () => dropZone.requestSubmit());
  document.addEventListener('dragover', (event) => {
    event.preventDefault();
    dropZone.classList.add('is-active');
  });
  document.addEventListener('dragleave', () => dropZone.classList.remove('is-active'));
  document.addEventListener('drop', (event) => {
    event.preventDefault();
    dropZone.classList.remove('is-active');
    if (event.dataTransfer.files.length > 0) submitUpload({ files: event.dataTransfer.files });
  });
  document.addEventListener('paste', (event) => {
    const cells = event.clipboardData.getData('text/plain');
    if (cells && event.target !== dropZone.elements.cells) submitUpload({ cells });
  });
}

if (dropZone) enableDropZone();

window.addEventListener('pageshow', () => setBusy(false));
document.addEventListener('keydown', (event) => event.key === 'Escape' && setBusy(false));
document.addEventListener('submit', (event) => setBusy(!event.target.matches('[data-download]')));
document.addEventListener('click', (event) => {
  const isNewTab = event.ctrlKey || event.metaKey || event.shiftKey;
  if (!isNewTab && event.target.closest('a:not([download])')) setBusy(true);
});

// A double click's second click can land on the next page, where another request has the button.
document.addEventListener('click', (event) => {
  if (event.detail > 1 && event.target.closest('button')) event.preventDefault();
});

// The changes on the page are those of the saved columns.
document.querySelector('[data-blocks-send]')?.addEventListener('change', () => {
  document.querySelector('#send')?.setAttribute('disabled', '');
});

document.querySelector('[data-print]')?.addEventListener('click', () => {
  document.querySelector('iframe').contentWindow.print();
});
