import { createCore } from '@/createCore';
import { connectFromPhone } from '@/phone/firebase';
import { phoneParts } from '@/phone/parts';

import { onEmulators } from './emulators';

export const core = createCore({ connect: () => onEmulators(connectFromPhone()), parts: phoneParts });
