import { newPerson } from '../support/people';

const UNKNOWN_PHOTO = `${'0'.repeat(20)}.webp`;

let photoPath;
let fetchPhoto;

beforeEach(async () => {
  const maya = await newPerson('Maya');
  const marea = { areaId: 'port-alder', placeId: 'demo-osteria-marea' };
  [photoPath] = (await maya.call('getPlace', marea)).place.photoUrls;
  fetchPhoto = (path, options) => fetch(`${maya.backend.photosUrl}/${path}`, options);
});

test("a card's photo is served as WebP", async () => {
  const response = await fetchPhoto(photoPath);
  expect(response.headers.get('content-type')).toBe('image/webp');
  expect(Buffer.from(await response.arrayBuffer()).toString('ascii', 8, 12)).toBe('WEBP');
});

test('a photo may be cached for a year', async () => {
  const { headers } = await fetchPhoto(photoPath, { method: 'HEAD' });
  expect(headers.get('cache-control')).toBe('public, max-age=31536000, immutable');
});

test('a missing photo is not cached', async () => {
  const { headers } = await fetchPhoto(`port-alder/${UNKNOWN_PHOTO}`);
  expect(headers.get('cache-control')).toBeNull();
});

test.each([
  '',
  'port-alder/',
  `port-alder/${UNKNOWN_PHOTO}`,
  `nowhere/${UNKNOWN_PHOTO}`,
  'port-alder/area.json',
  'port-alder/..%2Farea.json',
])('the path "%s" is not found', async (path) => {
  expect((await fetchPhoto(path)).status).toBe(404);
});

test('a photo can only be read', async () => {
  expect((await fetchPhoto(photoPath, { method: 'DELETE' })).status).toBe(405);
});
