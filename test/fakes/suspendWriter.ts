import type { FakeFortuneWriter } from '@dev/fakes/FakeFortuneWriter';

/** Holds each generation of `writer` until the returned function is called. */
export function suspendWriter(writer: FakeFortuneWriter): () => void {
  const write = writer.write.bind(writer);
  let resumeWriter = () => {};
  const resumed = new Promise<void>((resolve) => {
    resumeWriter = resolve;
  });
  jest.spyOn(writer, 'write').mockImplementation(async (inputs, options) => {
    await resumed;
    return write(inputs, options);
  });
  return resumeWriter;
}
