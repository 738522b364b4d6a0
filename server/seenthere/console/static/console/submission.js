// Shows that a submitted form is being processed, and ignores a second submit.
const page = document.querySelector('.console-page');

page.addEventListener('submit', (event) => {
  if (page.ariaBusy === 'true') event.preventDefault();
  page.ariaBusy = 'true';
});

// The Back button can restore the page as it was left.
window.addEventListener('pageshow', () => {
  page.ariaBusy = 'false';
});
