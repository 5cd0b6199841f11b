export const home = {
  greeting: { morning: 'Good morning', afternoon: 'Good afternoon', evening: 'Good evening', night: 'Hello' },
  tagline: 'Your team’s shortcuts in one place',
  unofficial: 'Unofficial app of an independent partner team',
  tiles: {
    login: { title: 'Login', hint: 'Company website' },
    registration: { title: 'Registration', hint: 'Become a partner' },
    finance: { title: 'Finance', hint: 'Internal account' },
    products: { title: 'Products', hint: 'Browse and order' },
    tollFree: { title: 'Call support', hint: 'Free within Russia' },
    chat: { title: 'Support chat', hint: 'Ask a question' },
  },
  newReply: 'New reply',
  pending: 'Request pending',
  console: {
    title: 'Support console',
    sections: { requests: 'Requests', chats: 'Chats', offices: 'Offices', news: 'News', links: 'Links' },
    hint: 'Requests, chats, news and links',
    clear: 'Nobody is waiting',
  },
  onlyInApp: 'Only in the app',
  call: {
    unavailable: 'Calling not available on this device',
    unavailableText: 'Dial the number from a phone, or write to us.',
    copy: 'Copy number',
    chat: 'Write to support',
  },
};
