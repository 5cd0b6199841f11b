import { Asset } from 'expo-asset';

import { CLUSTER_RADII, PIN, PINS } from '@/components/map/markerLooks';
import type { MarkerKind } from '@/domain/map/markers';
import { colors, shadows, tones } from '@/styles/theme';

const DISC = `border: 3px solid ${colors.card}; border-radius: 50%; box-shadow: ${shadows.floating.boxShadow}`;

/** With a label it is a button, and without one it lets taps through. */
function element(label: string | null, width: number, height: number, style: string): HTMLElement {
  const made = Object.assign(document.createElement(label ? 'button' : 'div'), {
    ariaLabel: label,
    ariaHidden: String(!label),
  });
  made.style.cssText = `position: absolute; top: 0; left: 0; box-sizing: content-box; width: ${width}px; height: ${height}px;
    padding: 0; border: 0; cursor: pointer; pointer-events: ${label ? 'auto' : 'none'}; ${style}`;
  return made;
}

export function pinElement(kind: MarkerKind, label: string | null, scale: number = 1): HTMLElement {
  const { uri } = Asset.fromModule(PINS[kind] as number);
  return element(
    label,
    PIN.width * scale,
    PIN.height * scale,
    `background: url("${uri}") center / contain; z-index: ${label ? 0 : 1}`,
  );
}

export function clusterElement(count: number, label: string): HTMLElement {
  const { few, tens, hundreds } = CLUSTER_RADII;
  const size = 2 * ([few, tens][String(count).length - 1] ?? hundreds);
  const style = `${DISC}; background: ${colors.brand}; color: ${colors.onBrand}; font: 700 14px Roboto, system-ui, sans-serif`;
  return Object.assign(element(label, size, size, style), { textContent: String(count) });
}

export const originElement = (): HTMLElement =>
  element(null, 16, 16, `${DISC}; background: ${tones.info.ink}`);
