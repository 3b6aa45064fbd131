interface Port {
  postMessage(message: unknown): void;
  addEventListener(type: 'message', listener: (event: MessageEvent) => void): void;
}

/** birpc's options for either end of a worker. Calls never time out: the client has the watchdog. */
export const over = (port: Port) => ({
  post: (message: unknown) => port.postMessage(message),
  on: (listener: (message: unknown) => void) =>
    port.addEventListener('message', ({ data }) => listener(data)),
  timeout: -1,
});
