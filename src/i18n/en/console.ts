import type { ConsoleRefusal } from '@/domain/console/contracts';

export const supportConsole = {};

export const consoleRefusals: Record<ConsoleRefusal, string> = {};
