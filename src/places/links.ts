import type { Point } from '@domain/geo';

/** Opens on any phone or computer, so it suits a shared message. */
export function mapsLink({ lat, lng }: Point): string {
  return `https://www.google.com/maps/dir/?api=1&destination=${lat},${lng}`;
}

// Anyone can edit the map that places come from, so its text never chooses which app opens.

export function websiteLink(website: string | null): string | null {
  return website && /^https?:\/\/\S+$/i.test(website) ? website : null;
}

/** "osteria.example.com" */
export function websiteName(link: string): string {
  return link.replace(/^https?:\/\/(www\.)?/i, '').replace(/[/?#].*$/, '');
}

export function phoneLink(phone: string | null): string | null {
  const digits = phone?.split(/[;,]/)[0]?.replace(/[^\d+]/g, '');
  return digits ? `tel:${digits}` : null;
}
