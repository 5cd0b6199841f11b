import { useState } from 'react';

import { shareUnchanged } from '@/utils/structuralSharing';

function createSharing<Value>(): (value: Value) => Value {
  let previous: Value | undefined;
  return (value) => {
    previous = shareUnchanged(previous, value);
    return previous;
  };
}

/** Returns a stable function. Each part of its argument that equals its last result keeps that result's identity. */
export function useStructuralSharing<Value>(): (value: Value) => Value {
  const [share] = useState(createSharing<Value>);
  return share;
}
