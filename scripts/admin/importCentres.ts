import { Command } from 'commander';

export const importCentres = new Command('import-centres');
