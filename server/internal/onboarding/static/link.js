const copyButton = document.querySelector('button');
copyButton.hidden = !navigator.clipboard;
copyButton.addEventListener('click', async () => {
  const code = document.querySelector('code').textContent;
  await navigator.clipboard.writeText(code);
  copyButton.textContent = copyButton.dataset.copiedLabel;
});
