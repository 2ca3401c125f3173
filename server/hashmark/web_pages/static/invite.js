const copyButton = document.querySelector('#copy-code');
const inviteCode = document.querySelector('#invite-code').textContent;

// Browsers provide the clipboard only over HTTPS.
copyButton.hidden = !navigator.clipboard;
copyButton.addEventListener('click', async () => {
  try {
    await navigator.clipboard.writeText(inviteCode);
    copyButton.textContent = 'Copied';
  } catch {
    copyButton.textContent = 'Couldn’t copy. Type the code instead.';
  }
});
