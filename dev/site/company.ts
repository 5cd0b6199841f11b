export type Say = (english: string, russian: string) => string;

interface Content {
  title: string;
  body: string;
  status?: number;
}

const PRODUCTS = [
  {
    slug: 'tea',
    names: ['Taiga herbal tea', 'Таёжный фиточай'],
    price: '640 ₽',
    fill: '#dcefe2',
    ink: '#2f7d52',
  },
  {
    slug: 'omega',
    names: ['Arctic fish oil', 'Северная омега-3'],
    price: '1 290 ₽',
    fill: '#dde9f8',
    ink: '#33639e',
  },
  {
    slug: 'balm',
    names: ['Cedar balm', 'Кедровый бальзам'],
    price: '870 ₽',
    fill: '#f7e8d5',
    ink: '#a4682a',
  },
  {
    slug: 'cream',
    names: ['Cloudberry cream', 'Крем с морошкой'],
    price: '1 050 ₽',
    fill: '#f9e1e0',
    ink: '#b5524e',
  },
] as const;

type Product = (typeof PRODUCTS)[number];

const jar = ({ fill, ink }: Product): string =>
  `<svg viewBox="0 0 120 90" aria-hidden="true"><rect width="120" height="90" fill="${fill}"/><rect x="48" y="14" width="24" height="10" rx="3" fill="#1c2b26"/><rect x="41" y="26" width="38" height="52" rx="9" fill="${ink}"/><rect x="41" y="42" width="38" height="22" fill="#fff"/><path d="M54 58q0-11 12-11q0 11-12 11" fill="${ink}"/></svg>`;

const row = (label: string, value: string): string =>
  `<div class="row"><span>${label}</span><b>${value}</b></div>`;

function login(next: string, say: Say): Content {
  return {
    title: say('Partner login', 'Вход для партнёров'),
    body: `<div class="card"><label>${say('Partner number', 'Номер партнёра')}<input value="7001234"></label>
<label>${say('Password', 'Пароль')}<input placeholder="${say('Any will do', 'Подойдёт любой')}"></label>
<a class="button" href="${next}" data-cookie="company_login=1; max-age=2592000">${say('Log in', 'Войти')}</a></div>`,
  };
}

function privatePages(say: Say): Record<string, Content> {
  const bonus = say('Team bonus', 'Командный бонус');
  const order = say('Order', 'Заказ');
  return {
    '/account': {
      title: say('Your account', 'Личный кабинет'),
      body: `<div class="card dark"><small>${say('Points this month', 'Баллы за месяц')}</small><b>1 240</b></div>
<div class="card">${row(say('Rank', 'Ранг'), say('Leader', 'Лидер'))}${row(say('Discount', 'Скидка'), '25%')}</div>
<a href="/login" data-cookie="company_login=; max-age=0">${say('Log out', 'Выйти')}</a>`,
    },
    '/finance': {
      title: say('Internal account', 'Внутренний счёт'),
      body: `<div class="card dark"><small>${say('Balance', 'Баланс')}</small><b>18 450 ₽</b></div>
<div class="card">${row(bonus, '+6 200 ₽')}${row(`${order} 20417`, '−1 930 ₽')}</div>
<a class="button" href="/finance/history">${say('All operations', 'Все операции')}</a>`,
    },
    '/finance/history': {
      title: say('All operations', 'Все операции'),
      body: [6200, 5800, 5150, 4700]
        .map(
          (sum, month) =>
            `<div class="card">${row(bonus, `+${sum} ₽`)}${row(`${order} ${20417 - month * 311}`, '−1930 ₽')}</div>`,
        )
        .join(''),
    },
  };
}

function shopPages(say: Say): Record<string, Content> {
  const nameOf = ({ names: [english, russian] }: Product): string => say(english, russian);
  const tile = (product: Product): string =>
    `<a class="card" href="/products/${product.slug}">${jar(product)}<span>${nameOf(product)}<br><b>${product.price}</b></span></a>`;
  const bankApp = `intent://pay/1#Intent;scheme=examplebank;S.browser_fallback_url=${encodeURIComponent('https://bank.example/pay')};end`;
  const pages: Record<string, Content> = {
    '/products': {
      title: say('Catalogue', 'Каталог'),
      body: `<div class="grid">${PRODUCTS.map(tile).join('')}</div>`,
    },
  };
  for (const product of PRODUCTS) {
    const path = `/products/${product.slug}`;
    pages[path] = {
      title: nameOf(product),
      body: `<div class="card">${jar(product)}${row(say('Partner price', 'Цена для партнёра'), product.price)}
<a class="button" href="${path}/order">${say('Order now', 'Заказать')}</a></div>`,
    };
    pages[`${path}/order`] = {
      title: say('Checkout', 'Оформление заказа'),
      body: `<div class="card">${row(nameOf(product), product.price)}
<a class="button" href="${bankApp}">${say('Pay in the bank’s app', 'Оплатить в приложении банка')}</a>
<a href="/help" target="_blank">${say('Questions? Opens a new window', 'Есть вопросы? Откроется новое окно')}</a></div>`,
    };
  }
  return pages;
}

function help(say: Say): Content {
  return {
    title: say('Help', 'Помощь'),
    body: `<div class="card"><a href="tel:88000005678">8 800 000-56-78</a><a href="mailto:help@company.example">help@company.example</a></div>
<div class="card"><b>${say('See how the sheet takes a failure', 'Как окно переживает сбои')}</b>
<a href="https://broken.example/">${say('A server error', 'Ошибка сервера')}</a>
<a href="https://expired.example/">${say('A bad certificate', 'Плохой сертификат')}</a>
<a href="https://silent.example/">${say('A site that never answers', 'Сайт, который не отвечает')}</a>
<a href="/gone">${say('A missing page', 'Несуществующая страница')}</a></div>`,
  };
}

function contentAt(path: string, loggedIn: boolean, say: Say): Content {
  const entrance = path === '/' || path === '/login';
  const own = privatePages(say)[entrance ? '/account' : path];
  if (own) return loggedIn ? own : login(entrance ? '/account' : path, say);
  if (path === '/help') return help(say);
  if (path.startsWith('/join'))
    return { ...login('/account', say), title: say('Register as a partner', 'Регистрация партнёра') };
  return shopPages(say)[path] ?? { status: 404, title: say('No such page', 'Такой страницы нет'), body: '' };
}

/** A made-up company's site, several pages deep, with a login that lasts in a cookie. */
export function companyPage(
  path: string,
  loggedIn: boolean,
  say: Say,
): Required<Content> & { site: string; nav: string } {
  const sections = {
    '/account': say('Account', 'Кабинет'),
    '/finance': say('Finance', 'Финансы'),
    '/products': say('Shop', 'Магазин'),
    '/help': say('Help', 'Помощь'),
  };
  const links = Object.entries(sections).map(
    ([href, label]) => `<a href="${href}"${path.startsWith(href) ? ' aria-current="page"' : ''}>${label}</a>`,
  );
  return {
    status: 200,
    site: say('Sample Company', 'Компания-образец'),
    nav: `<nav>${links.join('')}</nav>`,
    ...contentAt(path, loggedIn, say),
  };
}
