import { createHash, randomUUID } from 'node:crypto';
import { existsSync, readdirSync, readFileSync } from 'node:fs';
import { mkdir, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import express from 'express';

const TILE_PATH_PATTERN =
  /^\/(?<scheme>light|dark)\/(?<zoom>\d+)\/(?<column>\d+)\/(?<row>\d+)\.png$/;
const MAX_ZOOM = 19;

/** Serves /{light|dark}/{z}/{x}/{y}.png. A tile is rendered on its first request and kept on disk. */
export function createTileRouter({ prisma }) {
  const cacheDirectory = path.join(
    import.meta.dirname,
    '../.state/tile-cache',
    hashRendererSource(),
  );
  let pendingRenderer;

  return express.Router().get(TILE_PATH_PATTERN, async ({ params }, response) => {
    const { scheme } = params;
    const [zoom, column, row] = [params.zoom, params.column, params.row].map(Number);
    if (zoom > MAX_ZOOM || Math.max(column, row) >= 2 ** zoom) {
      response.sendStatus(404);
      return;
    }

    const fileName = `${scheme}-${zoom}-${column}-${row}.png`;
    const filePath = path.join(cacheDirectory, fileName);
    if (!existsSync(filePath)) {
      pendingRenderer ??= loadRenderer(prisma);
      const renderTile = await pendingRenderer;
      await writeFileAtomically(filePath, await renderTile({ scheme, zoom, column, row }));
    }
    response.sendFile(fileName, { root: cacheDirectory, maxAge: '1h' });
  });
}

// Imported on demand: with a warm cache, no map data or font is ever read.
async function loadRenderer(prisma) {
  const { loadMapData } = await import('./map-data.js');
  const { renderTile } = await import('./render-tile.js');
  const mapData = await loadMapData(prisma);
  return (tile) => renderTile(mapData, tile);
}

// Editing any file of the renderer invalidates the cache.
function hashRendererSource() {
  const hash = createHash('sha256');
  for (const fileName of readdirSync(import.meta.dirname).sort()) {
    hash.update(readFileSync(path.join(import.meta.dirname, fileName)));
  }
  return hash.digest('hex').slice(0, 12);
}

// Several stacks share the cache, so none may read a half-written tile.
async function writeFileAtomically(filePath, bytes) {
  const temporaryPath = `${filePath}.${randomUUID()}`;
  await mkdir(path.dirname(filePath), { recursive: true });
  await writeFile(temporaryPath, bytes);
  await rename(temporaryPath, filePath);
}
