const form = document.querySelector('#review');
const chapterList = document.querySelector('#chapters');
const untickButton = document.querySelector('#untick-unmatched');
let hasUnsavedChanges = false;

const getInput = (chapter, name) => chapter.querySelector(`[name$="-${name}"]`);
const getSelectedRadio = (chapter) => chapter.querySelector('[type="radio"]:checked');
const isIncluded = (chapter) => getInput(chapter, 'is_included').checked;
const needsPlace = (chapter) => isIncluded(chapter) && !getSelectedRadio(chapter);

function updateProgress() {
  const included = [...chapterList.children].filter(isIncluded);
  const matchedCount = included.filter(getSelectedRadio).length;
  document.querySelector('#progress').textContent =
    `Places chosen: ${matchedCount} of ${included.length}`;
  untickButton.hidden = matchedCount === included.length;
}

async function fetchCandidates(chapter) {
  const query = new URLSearchParams({
    region: form.elements.region.value,
    name: getInput(chapter, 'name').value,
    address: getInput(chapter, 'address').value,
    field: chapter.dataset.field,
  });
  // An expired session redirects to the sign-in page, which must not be inserted.
  const response = await fetch(`${form.dataset.candidatesUrl}?${query}`, { redirect: 'error' });
  if (!response.ok) throw new Error(`Candidate search returned status ${response.status}`);
  return response.text();
}

/** Replaces the chapter's candidates. A selection that is still among them stays. */
async function searchPlaces(chapter) {
  const status = chapter.querySelector('[role="status"]');
  if (!getInput(chapter, 'name').value.trim()) {
    status.textContent = 'Type the name of the place first.';
    return;
  }
  status.textContent = 'Searching…';
  try {
    const html = await fetchCandidates(chapter);
    const selectedValue = getSelectedRadio(chapter)?.value;
    chapter.querySelector('[data-candidates]').innerHTML = html;
    for (const radio of chapter.querySelectorAll('[type="radio"]')) {
      if (radio.value === selectedValue) radio.checked = true;
    }
    status.textContent = '';
  } catch {
    status.textContent = 'The search failed. Check your connection and search again.';
  }
  updateProgress();
}

function includeAndSearch(chapter) {
  getInput(chapter, 'is_included').checked = true;
  searchPlaces(chapter);
}

function addChapter() {
  const index = chapterList.children.length;
  const html = document.querySelector('#chapter-template').innerHTML;
  chapterList.insertAdjacentHTML('beforeend', html.replaceAll('__prefix__', index));
  form.elements['chapters-TOTAL_FORMS'].value = index + 1;
  getInput(chapterList.lastElementChild, 'is_included').checked = true;
  getInput(chapterList.lastElementChild, 'start_sec').focus();
  updateProgress();
}

function untickUnmatchedChapters() {
  for (const chapter of [...chapterList.children].filter(needsPlace)) {
    getInput(chapter, 'is_included').checked = false;
  }
  updateProgress();
}

document.querySelector('#add-chapter').addEventListener('click', addChapter);
untickButton.addEventListener('click', untickUnmatchedChapters);
chapterList.addEventListener('click', ({ target }) => {
  if (target.matches('[data-search]')) includeAndSearch(target.closest('.chapter'));
});
// Enter searches within a chapter, and never saves the video.
form.addEventListener('keydown', (event) => {
  if (event.key !== 'Enter' || event.isComposing || !event.target.matches('input')) return;
  event.preventDefault();
  const chapter = event.target.closest('.chapter');
  if (chapter) includeAndSearch(chapter);
});
form.addEventListener('change', () => {
  hasUnsavedChanges = true;
  updateProgress();
});
form.addEventListener('submit', () => {
  hasUnsavedChanges = false;
});
window.addEventListener('beforeunload', (event) => {
  if (hasUnsavedChanges) event.preventDefault();
});

updateProgress();
// One request at a time, because the geocoder is shared with the app.
for (const chapter of [...chapterList.children]) {
  if (needsPlace(chapter)) await searchPlaces(chapter);
}
