/** What the `hours` column of places.csv can say, in OpenStreetMap's syntax. */
export const hoursByName = {
  always: '24/7',
  daylight: 'sunrise-sunset',
  mornings: 'Mo-Su 06:30-14:00',
  daytime: 'Mo-Fr 07:30-18:00; Sa-Su 09:00-17:00',
  weekdays: 'Mo-Fr 08:00-16:00; PH off',
  weekends: 'Sa-Su 08:00-14:00',
  shop: 'Mo-Sa 10:00-19:00; Su 12:00-17:00',
  siesta: 'Mo-Sa 09:00-13:00,15:30-19:30',
  visiting: 'Tu-Su 10:00-17:00; Dec 25 off',
  'all-day': 'Mo-Su 11:00-22:00',
  'lunch-and-dinner': 'Mo-Su 11:30-14:30,17:30-22:00',
  'closed-mondays': 'Tu-Su 12:00-22:00',
  'long-weekend': 'Th-Su 17:00-22:30',
  aperitif: 'Mo-Su 15:00-20:00',
  evenings: 'Mo-Su 17:00-23:00',
  'late-kitchen': 'Mo-Su 12:00-01:00',
  pub: 'Su-Th 12:00-23:00; Fr-Sa 12:00-01:30',
  nights: 'Mo-Su 18:00-02:00',
  club: 'Th-Sa 22:00-04:00',
  summer: 'May-Sep 11:00-21:00',
  winter: 'Nov-Mar 10:00-21:00',
};

export type HoursName = keyof typeof hoursByName;
