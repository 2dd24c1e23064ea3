import express from 'express';
import { projectPoint } from '../base-map/geometry.js';
import { createTileRouter } from '../base-map/tile-router.js';
import { startHttpServer } from '../stack/servers.js';

// What Search shows first to a member whose city is Chicago.
const OPENING_VIEW = { zoom: 12, west: -87.74, south: 41.71, east: -87.56, north: 42.01 };

/** Renders the opening view's tiles, which are the slowest ones, into the tile cache. */
export async function warmTiles(stack) {
  const server = await startHttpServer(express().use(createTileRouter(stack)));
  for (const tilePath of listTilePaths(OPENING_VIEW)) {
    for (const scheme of ['light', 'dark']) {
      await fetch(`${server.url}/${scheme}/${tilePath}`, { method: 'HEAD' });
    }
  }
  await server.stop();
}

function* listTilePaths({ zoom, west, south, east, north }) {
  const locateTile = (point) => projectPoint(point).map((value) => Math.floor(value * 2 ** zoom));
  const [firstColumn, firstRow] = locateTile({ lat: north, lng: west });
  const [lastColumn, lastRow] = locateTile({ lat: south, lng: east });
  for (let column = firstColumn; column <= lastColumn; column += 1) {
    for (let row = firstRow; row <= lastRow; row += 1) yield `${zoom}/${column}/${row}.png`;
  }
}
