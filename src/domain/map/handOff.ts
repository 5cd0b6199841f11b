import { formatForDialing } from '../phone';
import type { CentreDetails } from './centre';
import { formatPoint } from './point';

/** The link that the system's maps app takes. Android offers every installed one for `geo:`. */
export function directionsUrl(centre: CentreDetails, system: string): string {
  const point = formatPoint(centre, ',');
  if (system === 'ios') return `maps://?daddr=${point}`;
  // A bracket in the name would end the label early.
  return `geo:${point}?q=${point}(${encodeURIComponent(centre.name.replace(/[()]/g, ''))})`;
}

export function shareText(centre: CentreDetails): string {
  const { name, address, hours, phone } = centre;
  return [name, address, formatPoint(centre), hours, phone && formatForDialing(phone)]
    .filter(Boolean)
    .join('\n');
}
