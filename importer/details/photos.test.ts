import { decode } from 'blurhash';
import { basename } from 'node:path';
import sharp from 'sharp';

import { cardsFrom, restaurant, scratch, scratchFile } from '../../tests/support/areas';
import { ORIGIN } from '../../tests/support/osm-extract';

function picture(background = 'red', width = 60, height = 40) {
  return sharp({ create: { width, height, channels: 3, background } });
}

async function cardWithPhotos(cell) {
  const sheet = scratchFile('details.csv', `id,photos,photo_credit\nnode/1,"${cell}",Ana Ruiz`);
  return (await cardsFrom([restaurant('Chez Ana', ORIGIN, {}, 1)], '--details', sheet))[0];
}

async function imported(image) {
  await image.toFile(scratch('a.jpg'));
  const card = await cardWithPhotos('a.jpg');
  const stored = sharp(scratch('areas/testville/photos', basename(card.photoUrls[0])));
  return { card, metadata: await stored.metadata() };
}

test('a large photo becomes a smaller WebP', async () => {
  const { metadata } = await imported(picture('red', 3000, 1500));
  expect(metadata).toMatchObject({ format: 'webp', width: 1440, height: 720 });
});

test('a photo loses its metadata', async () => {
  const { metadata } = await imported(picture().withExif({ IFD0: { Artist: 'Ana' } }));
  expect(metadata.exif).toBeUndefined();
});

test('a photo taken sideways is turned upright', async () => {
  const { metadata } = await imported(picture().withMetadata({ orientation: 6 }));
  expect(metadata).toMatchObject({ width: 40, height: 60 });
});

test("a photo's placeholder has its colour", async () => {
  const { card } = await imported(picture('blue'));
  const [red, , blue] = decode(card.photoBlurhashes[0], 1, 1);
  expect(blue - red).toBeGreaterThan(200);
});

test('a photo carries its credit', async () => {
  expect((await imported(picture())).card.photoCredit).toBe('Ana Ruiz');
});

test("a photo's address changes with its content and with nothing else", async () => {
  const addressOf = async (colour) => (await imported(picture(colour))).card.photoUrls[0];
  const first = await addressOf('red');
  expect(await addressOf('red')).toBe(first);
  expect(await addressOf('blue')).not.toBe(first);
});

test.each([';', ' | ', ', ', '\n'])('photos can be parted by %j', async (separator) => {
  await picture('red').toFile(scratch('front door.jpg'));
  await picture('blue').toFile(scratch('b.png'));
  expect((await cardWithPhotos(`front door.jpg${separator}b.png`)).photoUrls).toHaveLength(2);
});

test.each([
  ['gone.jpg', 'line 2: photo "gone.jpg" is not at'],
  ['details.csv', 'line 2: photo "details.csv" is not a readable'],
  ['https://ana.example/a.jpg', 'must be a local file'],
  ['a;'.repeat(11), 'line 2: it has more than 10 photos'],
])('the photos %s are refused with the line and cause', async (cell, message) => {
  await expect(cardWithPhotos(cell)).rejects.toThrow(message);
});
