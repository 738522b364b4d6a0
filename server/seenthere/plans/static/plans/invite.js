const codeElement = document.getElementById('invite-code');
const copyButton = document.getElementById('copy-code');

copyButton.addEventListener('click', async () => {
  try {
    await navigator.clipboard.writeText(codeElement.textContent);
    copyButton.textContent = 'Copied';
  } catch {
    // The browsers inside some chat apps deny clipboard access.
    window.getSelection().selectAllChildren(codeElement);
    copyButton.textContent = 'Selected';
  }
});
