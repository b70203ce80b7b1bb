// Browser stand-ins for the interface that a phone's operating system draws. Their styles are in web/styles/app.css.

const BANNER_DURATION_MS = 8000;

function createElement(tagName, properties, children = []) {
  const element = Object.assign(document.createElement(tagName), properties);
  element.append(...children);
  return element;
}

/** Shows a modal dialog and resolves to the label of the pressed button. */
export function showSystemDialog({title, message, buttonLabels}) {
  const buttons = buttonLabels.map((label) => createElement('button', {value: label}, [label]));
  const dialog = createElement('dialog', {className: 'system-dialog'}, [
    createElement('strong', {}, [title]),
    message,
    createElement('form', {method: 'dialog'}, buttons),
  ]);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) => {
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    });
  });
}

export function showNotificationBanner({title, body}, onPress) {
  document.querySelector('.notification-banner')?.remove();
  const banner = createElement('button', {className: 'notification-banner'}, [
    createElement('strong', {}, [title]),
    body,
  ]);
  banner.addEventListener('click', () => {
    banner.remove();
    onPress();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}

/** Opens the browser's file chooser and resolves to the chosen File, or to null when it is cancelled. */
export function chooseFile(accept) {
  const input = createElement('input', {type: 'file', accept});
  return new Promise((resolve) => {
    input.addEventListener('change', () => resolve(input.files[0]));
    input.addEventListener('cancel', () => resolve(null));
    input.click();
  });
}

export function downloadBlob(blob, fileName) {
  createElement('a', {href: URL.createObjectURL(blob), download: fileName}).click();
}

/** Opens the browser's print dialog for html. The frame stays in the page until the next call. */
export async function printInFrame(html) {
  document.getElementById('print-frame')?.remove();
  const frame = createElement('iframe', {id: 'print-frame', srcdoc: html, hidden: true});
  await new Promise((resolve) => {
    frame.addEventListener('load', resolve);
    document.body.append(frame);
  });
  frame.contentWindow.print();
}
