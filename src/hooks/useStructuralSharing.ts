import { replaceEqualDeep } from '@tanstack/react-query';
import { useState } from 'react';

/** Returns `value`, with each part that equals the previous render's keeping that render's identity. */
export function useStructuralSharing<Value>(value: Value): Value {
  const [previous, setPrevious] = useState(value);
  const shared = replaceEqualDeep(previous, value);
  if (shared !== previous) setPrevious(shared);
  return shared;
}
