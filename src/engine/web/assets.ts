/** Where the app serves the files that `npm run build:engine` writes to public/engine. */
export const ENGINE_PATH = '/engine';

export async function fetchAsset(name: string): Promise<ArrayBuffer> {
  const response = await fetch(`${ENGINE_PATH}/${name}`);
  if (!response.ok) throw new Error(`Part of Paperkin (${name}) could not be loaded.`);
  return response.arrayBuffer();
}
