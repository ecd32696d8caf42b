import {gzipSync} from 'node:zlib';
import type {Page, Request} from '@playwright/test';

export const MAP_LIBRARY_PATTERN = /maplibre/i;

export type Download = {
  path: string;
  body: Buffer;
  transferredBytes: number;
};

async function describeDownload(request: Request): Promise<Download> {
  const response = await request.response();
  if (!response) {
    throw new Error(`${request.url()} finished without a response`);
  }
  const {responseBodySize, responseHeadersSize} = await request.sizes();
  const headers = response.headers();
  // Playwright reports no body size for the script of a worker.
  const bodySize = Math.max(
    responseBodySize,
    Number(headers['content-length'] ?? 0),
  );
  return {
    path: new URL(request.url()).pathname,
    body: await response.body(),
    transferredBytes: bodySize + responseHeadersSize,
  };
}

/** Returns a function that lists the downloads that have finished since this call. */
export function recordDownloads(page: Page): () => Promise<Download[]> {
  // By URL, because a repeated request is answered from the cache.
  const requests = new Map<string, Request>();
  page.on('requestfinished', request => requests.set(request.url(), request));
  return () => Promise.all([...requests.values()].map(describeDownload));
}

/** Every reply, fonts and data included, in the encoding that the browser negotiated. */
export function sumTransferredBytes(downloads: Download[]): number {
  return downloads.reduce(
    (sum, {transferredBytes}) => sum + transferredBytes,
    0,
  );
}

/** JavaScript and CSS only, as a browser without Brotli receives them. */
export function sumGzippedCodeBytes(downloads: Download[]): number {
  return downloads
    .filter(({path}) => /\.(css|m?js)$/.test(path))
    .reduce((sum, {body}) => sum + gzipSync(body, {level: 9}).length, 0);
}
