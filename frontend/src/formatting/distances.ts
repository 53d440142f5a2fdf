import type { SiteDistance } from '@shiftlark/domain/workSite';

const PROXIMITY_PREFIXES: Record<SiteDistance['proximity'], string> = {
  on_site: '',
  uncertain: 'About ',
  off_site: 'Off site, ',
};

/** Formats as "850 m" or "2.4 km". */
export function formatDistance(distanceM: number): string {
  return distanceM < 1000 ? `${distanceM}\u00A0m` : `${(distanceM / 1000).toFixed(1)}\u00A0km`;
}

/** Formats as "At Harbour St", "14 m from Harbour St" or "Off site, 2.4 km from Harbour St". */
export function describeSiteDistance({ workSite, distanceM, proximity }: SiteDistance): string {
  if (distanceM === 0 && proximity === 'on_site') return `At ${workSite.location}`;
  return `${PROXIMITY_PREFIXES[proximity]}${formatDistance(distanceM)} from ${workSite.location}`;
}
