// Writes small OpenStreetMap extracts in the PBF format: https://wiki.openstreetmap.org/wiki/PBF_Format
import { deflateSync } from 'node:zlib';
import Pbf from 'pbf';

const TYPES = ['node', 'way', 'relation'];
const KM_PER_DEGREE = 111.195;

/** In Rennes, where the clocks change and an address starts with its number. */
export const ORIGIN = { lat: 48.11, lng: -1.68 };

let lastId = 1000;

/** The point this many kilometres north and east of another. */
export function at(north = 0, east = 0, from = ORIGIN) {
  const lat = from.lat + north / KM_PER_DEGREE;
  return { lat, lng: from.lng + east / KM_PER_DEGREE / Math.cos((lat * Math.PI) / 180) };
}

export function node(tags, point = ORIGIN, id = ++lastId) {
  return { type: 'node', id, tags, ...point, parts: [] };
}

/** A `null` among the points is a node that the extract lacks. */
export function way(tags, points, id = ++lastId) {
  const nodes = points.map((point) => ({ ...node({}, point), isMissing: point === null }));
  return { type: 'way', id, tags, parts: nodes };
}

export function relation(tags, members, id = ++lastId) {
  return { type: 'relation', id, tags, parts: members };
}

function message(write) {
  const pbf = new Pbf();
  write(pbf);
  return Buffer.from(pbf.finish());
}

function blob(type, content) {
  const body = message((pbf) => pbf.writeBytesField(3, deflateSync(content)));
  const header = message((pbf) => {
    pbf.writeStringField(1, type);
    pbf.writeVarintField(3, body.length);
  });
  const length = Buffer.alloc(4);
  length.writeUInt32BE(header.length);
  return Buffer.concat([length, header, body]);
}

function encodeElement({ type, id, tags, lat, lng, parts }, stringId) {
  const steps = parts.map((part, index) => part.id - (parts[index - 1]?.id ?? 0));
  const roles = parts.map(() => stringId('outer'));
  const types = parts.map((part) => TYPES.indexOf(part.type));

  return message((pbf) => {
    pbf[type === 'node' ? 'writeSVarintField' : 'writeVarintField'](1, id);
    pbf.writePackedVarint(2, Object.keys(tags).map(stringId));
    pbf.writePackedVarint(3, Object.values(tags).map(stringId));
    if (type === 'node') {
      pbf.writeSVarintField(8, Math.round(lat * 1e7));
      pbf.writeSVarintField(9, Math.round(lng * 1e7));
    } else if (type === 'way') {
      pbf.writePackedSVarint(8, steps);
    } else {
      pbf.writePackedVarint(8, roles);
      pbf.writePackedSVarint(9, steps);
      pbf.writePackedVarint(10, types);
    }
  });
}

function dataBlock(element) {
  const strings = [''];
  const encoded = encodeElement(element, (text) => strings.push(text) - 1);
  const table = message((pbf) => strings.forEach((text) => pbf.writeStringField(1, text)));
  const field = { node: 1, way: 3, relation: 4 }[element.type];
  const group = message((pbf) => pbf.writeBytesField(field, encoded));
  return message((pbf) => {
    pbf.writeBytesField(1, table);
    pbf.writeBytesField(2, group);
  });
}

function withParts(element) {
  return element.isMissing ? [] : [...element.parts.flatMap(withParts), element];
}

export function encodeExtract(elements, date = null) {
  const header = message((pbf) => {
    pbf.writeStringField(4, 'OsmSchema-V0.6');
    if (date) pbf.writeVarintField(32, Date.parse(date) / 1000);
  });
  const blocks = elements.flatMap(withParts).map((element) => blob('OSMData', dataBlock(element)));
  return Buffer.concat([blob('OSMHeader', header), ...blocks]);
}
