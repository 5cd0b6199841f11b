const STYLE = `
body{display:flex;flex-direction:column}#root{flex:1;min-height:0}
.strip{display:none;flex:none;padding:0 16px;background:#1f2937;color:#fff;font:14px/1.35 Roboto,system-ui,sans-serif}
.strip small{display:block;color:#d1d5db;font-size:12px}
.strip summary{line-height:44px;cursor:pointer}
.strip>div{display:flex;flex-wrap:wrap;align-items:center;gap:8px;padding:8px 0}
.strip p{flex:1;margin:0}
.strip button{min-height:44px;padding:4px 12px;border:0;border-radius:12px;background:#4b5563;color:inherit;font:inherit;text-align:left;cursor:pointer}`;

export function element<Tag extends keyof HTMLElementTagNameMap>(
  tag: Tag,
  ...children: (Node | string)[]
): HTMLElementTagNameMap[Tag] {
  const made = document.createElement(tag);
  made.append(...children);
  return made;
}

document.head.append(element('style', STYLE));

/** Shows `strip` for as long as the app shows `field`. It pushes the app down, and so covers nothing. */
export function showAboveField(field: string, id: string, strip: HTMLElement): void {
  document.head.append(element('style', `body:has(${field}) #${id}{display:block}`));
  document.body.prepend(Object.assign(strip, { id, className: 'strip' }));
}

/** A button that types into the app's field, as a keyboard's suggestion does. */
export function fillButton(field: string, text: string, ...label: (Node | string)[]): HTMLButtonElement {
  const button = element('button', ...label);
  button.addEventListener('click', () => {
    const input = document.querySelector<HTMLInputElement>(field);
    input?.focus();
    input?.select();
    // React does not hear of a value that is merely assigned.
    document.execCommand('insertText', false, text);
  });
  return button;
}
