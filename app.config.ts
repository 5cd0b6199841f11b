import 'tsx/cjs';

import { describeApp } from './src/config/describeApp';
import { readSettings } from './src/config/readSettings';

export default describeApp(readSettings(process.env), './assets');
