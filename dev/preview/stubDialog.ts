import type { ConfirmOptions } from '@/services/services';

function createElement(tagName: string, text: string): HTMLElement {
  return Object.assign(document.createElement(tagName), { textContent: text });
}

/** Replaces the iOS alert, which react-native-web does not implement. */
export function showStubDialog(options: ConfirmOptions): Promise<boolean> {
  const dialog = document.createElement('dialog');
  dialog.setAttribute('role', 'alertdialog');
  dialog.setAttribute('aria-label', options.title);
  const cancelButton = createElement('button', options.cancelLabel);
  const confirmButton = createElement('button', options.confirmLabel);
  confirmButton.classList.toggle('destructive', options.isDestructive);
  cancelButton.onclick = () => dialog.close();
  confirmButton.onclick = () => dialog.close('confirmed');
  dialog.append(
    createElement('h2', options.title),
    createElement('p', options.message),
    cancelButton,
    confirmButton,
  );
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.onclose = () => {
      dialog.remove();
      resolve(dialog.returnValue === 'confirmed');
    };
  });
}
