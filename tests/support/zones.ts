import { zoneFrom } from '../../functions/src/places/zone-offsets';

/** A zone as the server sends it on the first day of 2027. */
export const zone2027 = (name) => zoneFrom(name, Date.parse('2027-01-01T10:17:00Z'));
