import { useEffect, useEffectEvent, useState } from 'react';

import { dialUrl, formatForDialing } from '@/domain/phone';

import { useContactConsent } from './useContactConsent';
import { useHandOff } from './useHandOff';
import { useLinks } from './useLinks';

interface SupportCall {
  number: string;
  stage: 'asking' | 'dialing' | 'unavailable';
  agree: () => void;
}

/** Opens the dialer as soon as there is consent, which may have been given before. */
export function useSupportCall(onDialled: () => void): SupportCall {
  const phone = useLinks().getValue('tollFree');
  const { agreed, agree } = useContactConsent('supportCall');
  const { tryOpen } = useHandOff();
  const [unavailable, setUnavailable] = useState(false);

  const dial = useEffectEvent(() => tryOpen(dialUrl(phone)));
  const dialled = useEffectEvent(onDialled);
  useEffect(() => {
    let open = true;
    if (agreed) void dial().then((opened) => open && (opened ? dialled() : setUnavailable(true)));
    return () => {
      open = false;
    };
  }, [agreed]);

  const stage = unavailable ? 'unavailable' : 'dialing';
  return { number: formatForDialing(phone), stage: agreed ? stage : 'asking', agree };
}
