import { common } from './common';
import { supportConsole } from './console';
import { home } from './home';
import { requests } from './requests';
import { training } from './training';

export const launchTexts = { common, console: supportConsole, home, requests, training };
