import { createReadStream } from 'node:fs';

import { Parser } from 'htmlparser2';
import { createOSMStream } from 'osm-pbf-parser-node';

import { SetupError } from '../../dev/backend/prerequisites';
import type { OsmEntity } from './osmEntity';

async function* readPbfFile(filePath: string): AsyncGenerator<OsmEntity> {
  for await (const item of createOSMStream(filePath)) {
    // The first item is the file's header.
    if ('type' in item) yield item as OsmEntity;
  }
}

async function* readXmlFile(filePath: string): AsyncGenerator<OsmEntity> {
  const completeEntities: OsmEntity[] = [];
  let entity: OsmEntity | null = null;
  const parser = new Parser(
    {
      onopentag(name, { id, lat, lon, k, v, ref, type, role = '' }) {
        if (name === 'node') entity = { type: name, id: +id, lat: +lat, lon: +lon };
        else if (name === 'way') entity = { type: name, id: +id, refs: [] };
        else if (name === 'relation') entity = { type: name, id: +id, members: [] };
        else if (name === 'tag' && entity) entity.tags = { ...entity.tags, [k]: v };
        else if (name === 'nd' && entity?.type === 'way') entity.refs.push(+ref);
        else if (name === 'member' && entity?.type === 'relation') {
          entity.members.push({ type, ref: +ref, role });
        }
      },
      onclosetag(name) {
        if (entity?.type !== name) return;
        completeEntities.push(entity);
        entity = null;
      },
    },
    { xmlMode: true },
  );
  for await (const chunk of createReadStream(filePath, 'utf8')) {
    parser.write(chunk);
    yield* completeEntities.splice(0);
  }
}

export function readOsmFile(filePath: string): AsyncGenerator<OsmEntity> {
  if (/\.pbf$/i.test(filePath)) return readPbfFile(filePath);
  if (/\.(osm|xml)$/i.test(filePath)) return readXmlFile(filePath);
  throw new SetupError(`OSM_FILE must end in .pbf, .osm or .xml, got ${filePath}`);
}
