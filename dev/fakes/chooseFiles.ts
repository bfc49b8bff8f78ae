/** Opens the browser's file chooser. Resolves with no files on cancellation. */
export function chooseFiles(options: { accept: string; multiple: boolean }): Promise<File[]> {
  const input = Object.assign(document.createElement('input'), { type: 'file', hidden: true, ...options });
  document.body.append(input);
  return new Promise((resolve) => {
    function finishChoice(): void {
      resolve(Array.from(input.files ?? []));
      input.remove();
    }
    input.addEventListener('change', finishChoice);
    input.addEventListener('cancel', finishChoice);
    input.click();
  });
}
