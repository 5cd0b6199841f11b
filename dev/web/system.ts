import { hostOf, schemeOf } from '@/domain/web/address';

import { localAddress } from '../site/addresses';

/** Stands for a screen of the phone's system, and resolves to the label of the button pressed. */
function showSystemDialog(title: string, text: string, buttons: string[]): Promise<string> {
  const dialog = Object.assign(document.createElement('dialog'), { className: 'system', ariaLabel: title });
  const form = Object.assign(document.createElement('form'), { method: 'dialog' });
  form.append(
    Object.assign(document.createElement('h2'), { textContent: `${title} (stand-in)` }),
    Object.assign(document.createElement('p'), { textContent: text }),
    ...buttons.map((label) =>
      Object.assign(document.createElement('button'), { textContent: label, value: label }),
    ),
  );
  dialog.append(form);
  document.body.append(dialog);
  dialog.showModal();
  return new Promise((resolve) =>
    dialog.addEventListener('close', () => {
      dialog.remove();
      resolve(dialog.returnValue);
    }),
  );
}

const NO_APP = 'Act as a device without it';

export async function openUrl(url: string): Promise<void> {
  if (hostOf(url)) return void window.open(localAddress(url) ?? url, '_blank', 'noopener');
  const title = schemeOf(url) === 'tel' ? 'Dialer' : 'Another app';
  if ((await showSystemDialog(title, url, ['Done', NO_APP])) === NO_APP)
    throw new Error('No app takes this link');
}

export async function share(message: string): Promise<void> {
  if ((await showSystemDialog('Share sheet', message, ['Copy', 'Done'])) === 'Copy') {
    await navigator.clipboard.writeText(message);
  }
}

/** Cookies ignore the port, so the preview can remove the sample site's. */
export async function clearCookies(): Promise<void> {
  for (const [, name] of document.cookie.matchAll(/\b(company_\w+)=/g))
    document.cookie = `${name}=; path=/; max-age=0`;
}
