export const web = {
  back: 'Back a page',
  forward: 'Forward a page',
  reload: 'Reload',
  openExternally: 'Open externally',
  secure: 'Secure connection to {{host}}',
  insecure: 'Connection to {{host}} is not secure',
  progress: 'Loading the page',
  startOver: 'Go to the start page',
  failure: {
    offline: {
      title: 'No connection',
      text: 'Check your internet. The page opens by itself once you are back online.',
    },
    server: {
      title: 'The site has a problem',
      text: 'Its server answered with an error. That usually passes in a few minutes.',
    },
    certificate: {
      title: 'The site’s certificate is not trusted',
      text: 'The connection may not be private, so the page was not opened. Check the date on this device, or try your browser.',
    },
    silent: {
      title: 'The site is not answering',
      text: 'It may be overloaded, or the connection may be weak.',
    },
    staleStorage: {
      title: 'Could not clear the previous login',
      text: 'The site stays closed here so that it does not show another person’s account. Try again, or use your browser.',
    },
    crashed: {
      title: 'The page stopped working',
      text: 'The device may be short of memory. Try again, or use your browser.',
    },
  },
  otherApp: {
    title: 'Open another app?',
    text: '{{host}} wants to open an app with a “{{scheme}}” link.',
    action: 'Open',
  },
  download: {
    started: 'Downloading',
    needsBrowser: 'To download this file, open the page in your browser.',
    title: 'Download in the browser?',
    action: 'Download',
    text: 'Files cannot be saved from here. The site may ask you to log in again there.',
  },
};
