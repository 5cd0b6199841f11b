import { createCore } from '@/createCore';

import { connectFromPhone } from './firebase';
import { phoneParts } from './parts';

export const core = createCore({ connect: connectFromPhone, parts: phoneParts });
