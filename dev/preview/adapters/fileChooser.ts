/** Resolves with no files if the user cancels. */
export function openFileChooser(
  attributes: Partial<Pick<HTMLInputElement, 'accept' | 'multiple'>> = {},
): Promise<File[]> {
  const input = document.createElement('input');
  Object.assign(input, {type: 'file', hidden: true}, attributes);
  // A detached input can be garbage-collected while its chooser is open.
  document.body.append(input);
  return new Promise(resolve => {
    const resolveFiles = () => {
      input.remove();
      resolve([...(input.files ?? [])]);
    };
    input.addEventListener('change', resolveFiles);
    input.addEventListener('cancel', resolveFiles);
    input.click();
  });
}
