/** Opens the browser's file chooser. Resolves to an empty list when the user cancels. */
export function pickBrowserFiles(accept: string, allowsMultiple = false): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, { type: 'file', accept, multiple: allowsMultiple, hidden: true });
  document.body.append(input);

  return new Promise<File[]>((resolve) => {
    input.addEventListener('change', () => resolve(Array.from(input.files ?? [])));
    input.addEventListener('cancel', () => resolve([]));
    input.click();
  }).finally(() => input.remove());
}
