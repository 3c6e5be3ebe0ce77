/** Relative to the project's root, where the scripts run. */
export const townFiles = {
  table: 'dev/demo-town/places.csv',
  area: 'dev/functions/data/port-alder',
};
