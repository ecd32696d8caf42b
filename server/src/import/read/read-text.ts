import {pipeline, type Readable} from 'node:stream';
import AutoDetectDecoderStream from 'autodetect-decoder-stream';

const SAMPLE_BYTES = 2 ** 18;

interface TextStream {
  /** The start of the text, from which a reader chooses its settings. */
  sample: string;
  /** The whole text, the sample included. */
  chunks: AsyncIterable<string>;
}

/** Decodes UTF-8, UTF-16 and legacy encodings. */
export async function readText(bytes: Readable): Promise<TextStream> {
  const text: Readable = pipeline(
    bytes,
    new AutoDetectDecoderStream({consumeSize: SAMPLE_BYTES}),
    // An error reaches the caller through the iteration.
    () => {},
  );
  const remainder = text[Symbol.asyncIterator]();
  const {value: sample = ''} = await remainder.next();

  async function* readChunks() {
    yield sample;
    yield* remainder;
  }

  return {sample, chunks: readChunks()};
}
