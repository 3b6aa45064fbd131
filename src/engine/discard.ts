/**
 * Frees buffers now, by sending them nowhere. Left to the garbage collector, which seldom runs on
 * a thread that works mostly in WebAssembly, they pile up by the hundred megabytes.
 */
export function discard(...buffers: ArrayBufferLike[]): void {
  const { port1, port2 } = new MessageChannel();
  port1.postMessage(
    null,
    buffers.filter(({ byteLength }) => byteLength > 0),
  );
  port1.close();
  port2.close();
}
