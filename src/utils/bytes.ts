export const textToBytes = (text: string) => new TextEncoder().encode(text);

export const bytesToText = (bytes: Uint8Array) => new TextDecoder().decode(bytes);

export const jsonToBytes = (value: unknown) => textToBytes(JSON.stringify(value));

export const bytesToJson = (bytes: Uint8Array): unknown => JSON.parse(bytesToText(bytes));
