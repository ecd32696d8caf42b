import {gzipSync} from 'node:zlib';
import {negotiate} from '@fastify/accept-negotiator';
import type {FastifyReply, FastifyRequest} from 'fastify';

const MIN_COMPRESSED_BYTES = 1024;

export interface EncodedJson {
  body: Uint8Array;
  isGzipped: boolean;
}

export function acceptsGzip({headers}: FastifyRequest): boolean {
  return negotiate(headers['accept-encoding'] ?? '', ['gzip']) !== null;
}

/** Separate from sending, so that a search thread can do it. */
export function encodeJson(json: Buffer, allowsGzip: boolean): EncodedJson {
  const isGzipped = allowsGzip && json.length >= MIN_COMPRESSED_BYTES;
  return {body: isGzipped ? gzipSync(json) : json, isGzipped};
}

/** Sends JSON that was validated when it was stored, bypassing the serializer. */
export function sendStoredJson(
  reply: FastifyReply,
  {body, isGzipped}: EncodedJson,
): FastifyReply {
  reply
    .type('application/json; charset=utf-8')
    .header('vary', 'accept-encoding');
  if (isGzipped) {
    reply.header('content-encoding', 'gzip');
  }
  return reply.send(body);
}
