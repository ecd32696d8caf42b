import {open, type FileHandle} from 'node:fs/promises';
import {
  Compression,
  PMTiles,
  TileType,
  type Header,
  type Source,
} from 'pmtiles';
import {OperatorError} from '../operator-error.js';

interface TileArchive {
  header: Header;
  /** The tile as stored, usually gzipped; undefined where the archive has none. */
  readTile(z: number, x: number, y: number): Promise<Buffer | undefined>;
  close(): Promise<void>;
}

function createFileSource(file: FileHandle, path: string): Source {
  return {
    getKey: () => path,
    async getBytes(offset, length) {
      const bytes = new Uint8Array(length);
      await file.read(bytes, 0, length, offset);
      return {data: bytes.buffer};
    },
  };
}

async function readArchive(
  file: FileHandle,
  path: string,
): Promise<TileArchive> {
  const keepCompressed = async (tile: ArrayBuffer) => tile;
  const tiles = new PMTiles(
    createFileSource(file, path),
    undefined,
    keepCompressed,
  );
  const header = await tiles.getHeader();
  if (
    header.tileType !== TileType.Mvt ||
    ![Compression.Gzip, Compression.None].includes(header.tileCompression)
  ) {
    throw new Error('Expected MVT vector tiles, gzipped or uncompressed');
  }
  return {
    header,
    async readTile(z, x, y) {
      const tile = await tiles.getZxy(z, x, y);
      return tile && Buffer.from(tile.data);
    },
    close: () => file.close(),
  };
}

export async function openTileArchive(path: string): Promise<TileArchive> {
  let file: FileHandle | undefined;
  try {
    file = await open(path);
    return await readArchive(file, path);
  } catch (error) {
    await file?.close();
    throw OperatorError.wrap(`Cannot open BASEMAP_PATH (${path})`, error);
  }
}
