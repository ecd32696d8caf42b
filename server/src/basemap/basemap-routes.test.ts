import {writeFileSync} from 'node:fs';
import {join} from 'node:path';
import {gzipSync} from 'node:zlib';
import {Compression, TileType} from 'pmtiles';
import {expect, it} from 'vitest';
import {buildTestApp, createTempDirectory} from '../../test/test-app.js';

const TILE = gzipSync('tile');
const HEADER_BYTE_COUNT = 127;

/** A PMTiles 3 archive for zoom 0 to 1 that holds only tile 0/0/0. */
function buildArchive(tileType = TileType.Mvt) {
  // Entry count, tile id, run length, byte count, offset + 1.
  const directory = gzipSync(Buffer.from([1, 0, 1, TILE.length, 1]));
  const header = Buffer.alloc(HEADER_BYTE_COUNT);
  header.write('PMTiles\x03');
  header.writeUInt32LE(HEADER_BYTE_COUNT, 8);
  header.writeUInt32LE(directory.length, 16);
  header.writeUInt32LE(HEADER_BYTE_COUNT + directory.length, 56);
  header.set([Compression.Gzip, Compression.Gzip, tileType, 0, 1], 97);
  [-85, 39, -84, 40].forEach((degrees, index) =>
    header.writeInt32LE(degrees * 1e7, 102 + index * 4),
  );
  return Buffer.concat([header, directory, TILE]);
}

async function buildBasemapApp(archive = buildArchive(), options = {}) {
  const basemapPath = join(createTempDirectory(), 'basemap.pmtiles');
  writeFileSync(basemapPath, archive);
  return (await buildTestApp({basemapPath, ...options})).app;
}

it('says when there is no archive', async () => {
  const {app} = await buildTestApp();

  expect((await app.inject('/basemap')).json()).toEqual({isAvailable: false});
  expect((await app.inject('/basemap/0/0/0.mvt')).statusCode).toBe(404);
});

it('gives the bounds and zoom range of the archive', async () => {
  const app = await buildBasemapApp();

  expect((await app.inject('/basemap')).json()).toEqual({
    isAvailable: true,
    bounds: [-85, 39, -84, 40],
    minZoom: 0,
    maxZoom: 1,
  });
});

it.each([
  ['gzip, br', TILE],
  ['identity', Buffer.from('tile')],
])('sends a tile for Accept-Encoding %s', async (encoding, expectedBody) => {
  const app = await buildBasemapApp();

  const response = await app.inject({
    url: '/basemap/0/0/0.mvt',
    headers: {'accept-encoding': encoding},
  });

  expect(response.rawPayload).toEqual(expectedBody);
});

it.each([
  ['1/1/1', 204],
  ['9/1/1', 204],
  ['1/2/0', 400],
  ['27/0/0', 400],
  ['a/0/0', 400],
])('answers tile %s with %i', async (tile, expectedStatus) => {
  const app = await buildBasemapApp();

  expect((await app.inject(`/basemap/${tile}.mvt`)).statusCode).toBe(
    expectedStatus,
  );
});

it('logs no tile request', async () => {
  const logLines = [];
  const app = await buildBasemapApp(buildArchive(), {
    logStream: {write: line => logLines.push(line)},
  });

  await app.inject('/basemap/0/0/0.mvt');

  expect(logLines).toEqual([]);
});

it.each([
  ['another format', Buffer.from('<html>'), /BASEMAP_PATH.*PMTiles/],
  ['raster tiles', buildArchive(TileType.Png), /BASEMAP_PATH.*vector tiles/],
])('refuses to start on %s', async (_title, archive, expectedMessage) => {
  await expect(buildBasemapApp(archive)).rejects.toThrow(expectedMessage);
});
