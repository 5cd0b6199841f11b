import type * as english from '../en/console';
import type { Translated } from '../translated';

export const supportConsole: Translated<typeof english.supportConsole> = {};

export const consoleRefusals: typeof english.consoleRefusals = {};
