export const US = { uses24Hours: false, monthFirst: true, usesMiles: true };
export const EUROPE = { uses24Hours: true, monthFirst: false, usesMiles: false };
