import escapeHtml from 'escape-html';

const STYLE = `
*{box-sizing:border-box}body{margin:0;background:#f4f7f5;color:#1c2b26;font:16px/1.45 Roboto,system-ui,sans-serif}
header{padding:14px 16px 0;background:#12433a;color:#fff}header b{display:block;padding-bottom:10px;font-size:20px;letter-spacing:.04em}
header>*,main{max-width:640px;margin:auto}nav{display:flex;gap:16px;overflow:auto}
nav a{padding:10px 0;border-bottom:3px solid transparent;color:#d5e8e1;font-size:14px;text-decoration:none}
nav a[aria-current]{border-color:#9be3c3;color:#fff}main{display:grid;gap:12px;padding:16px}
h1{margin:4px 0 0;font-size:24px;line-height:1.2}p{margin:0}a{color:#0f6b55}small{display:block;color:#55665f}
.card{display:grid;gap:10px;align-content:start;padding:14px;border-radius:14px;background:#fff;color:inherit;text-decoration:none;overflow-wrap:anywhere}
.dark{background:linear-gradient(135deg,#12433a,#1a6b56);color:#fff}.dark small{color:#d5e8e1}.dark b{font-size:32px;line-height:1}
.grid{display:grid;grid-template-columns:1fr 1fr;gap:12px}.row{display:flex;justify-content:space-between;gap:12px}.row b{white-space:nowrap}
svg{width:100%;border-radius:10px}label{display:grid;gap:4px;font-size:14px}
input{width:100%;height:46px;padding:0 12px;border:1px solid #b9c8c2;border-radius:8px;font:inherit;font-size:16px}
.button{display:block;padding:12px;border-radius:10px;background:#0f6b55;color:#fff;font-weight:600;text-align:center;text-decoration:none}`;

interface Page {
  lang: string;
  site: string;
  title: string;
  /** HTML, as are `nav` and `script`. */
  body: string;
  nav?: string;
  script?: string;
}

export function page({ lang, site, title, body, nav = '', script = '' }: Page): string {
  return `<!doctype html><html lang="${lang}"><meta charset="utf-8">
<meta name="viewport" content="width=device-width,initial-scale=1"><link rel="icon" href="data:,">
<title>${escapeHtml(title)}</title><style>${STYLE}</style>${script}
<header><b>${escapeHtml(site)}</b>${nav}</header><main><h1>${escapeHtml(title)}</h1>${body}</main></html>`;
}
