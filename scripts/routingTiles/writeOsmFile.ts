import { createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';

import { sanitizeText } from '@tornante/core/routes/export/exportText';

import type { OsmEntity } from './osmEntity';

const CHUNK_LENGTH = 1 << 16;

function escapeAttribute(text: string): string {
  return sanitizeText(text).replace(/[&<"]/g, (character) => `&#${character.charCodeAt(0)};`);
}

function formatEntity(entity: OsmEntity): string {
  const tags = Object.entries(entity.tags ?? {})
    .map(([key, value]) => `<tag k="${escapeAttribute(key)}" v="${escapeAttribute(value)}"/>`)
    .join('');
  switch (entity.type) {
    case 'node':
      return `<node id="${entity.id}" lat="${entity.lat.toFixed(7)}" lon="${entity.lon.toFixed(7)}">${tags}</node>\n`;
    case 'way':
      return `<way id="${entity.id}">${entity.refs.map((ref) => `<nd ref="${ref}"/>`).join('')}${tags}</way>\n`;
    case 'relation': {
      const members = entity.members.map(
        ({ type, ref, role }) =>
          `<member type="${type}" ref="${ref}" role="${escapeAttribute(role)}"/>`,
      );
      return `<relation id="${entity.id}">${members.join('')}${tags}</relation>\n`;
    }
  }
}

type OsmEntities = Iterable<OsmEntity> | AsyncIterable<OsmEntity>;

async function* formatDocument(entities: OsmEntities): AsyncGenerator<string> {
  let chunk = '<?xml version="1.0" encoding="UTF-8"?>\n<osm version="0.6">\n';
  for await (const entity of entities) {
    chunk += formatEntity(entity);
    if (chunk.length < CHUNK_LENGTH) continue;
    yield chunk;
    chunk = '';
  }
  yield `${chunk}</osm>\n`;
}

/** Writes OSM XML. Valhalla expects nodes, then ways, then relations, each ascending by id. */
export function writeOsmFile(filePath: string, entities: OsmEntities): Promise<void> {
  return pipeline(formatDocument(entities), createWriteStream(filePath));
}
