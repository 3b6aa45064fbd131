import type { BackupSource } from '../../platform/BackupFolders';
import type { Cryptography } from '../../platform/Cryptography';
import { isPresent } from '../../utils/collections';
import { parseManifest } from './manifest';
import type { Pace } from './pacer';

/** All that a restore needs. Not hidden, so that it comes along when the backup is copied. */
export const SIDE_FOLDER = 'Paperkin restore data';

const MANIFEST_NAME = /^manifest-(\d{1,15})-([\w-]+)\.jsonl$/;
const PACK_NAME = /^([0-9a-f]{64})\.pack$/;
/** Listing a large folder is slow on Android, so packs are spread by their first digit. */
const SHELVES = [...'0123456789abcdef'];

export interface ManifestFile {
  path: string;
  generation: number;
  installId: string;
}

export const manifestPath = (generation: number, installId: string) =>
  `${SIDE_FOLDER}/manifest-${generation}-${installId}.jsonl`;

export const packPath = (sha256: string) => `${SIDE_FOLDER}/${sha256.charAt(0)}/${sha256}.pack`;

/** Newest first. */
export async function listManifests(source: BackupSource): Promise<ManifestFile[]> {
  return (await source.list(SIDE_FOLDER))
    .map((name) => MANIFEST_NAME.exec(name))
    .filter(isPresent)
    .map(([name, generation, installId = '']) => ({
      path: `${SIDE_FOLDER}/${name}`,
      generation: Number(generation),
      installId,
    }))
    .sort((a, b) => b.generation - a.generation);
}

/** The checksums that name the packs in a folder, whether or not they are whole. */
export async function listPacks(source: BackupSource, pace: Pace): Promise<Set<string>> {
  const checksums = new Set<string>();
  for (const shelf of SHELVES) {
    for (const name of await source.list(`${SIDE_FOLDER}/${shelf}`)) {
      const checksum = PACK_NAME.exec(name)?.[1];
      if (checksum?.startsWith(shelf)) checksums.add(checksum);
    }
    await pace();
  }
  return checksums;
}

/** A backup that was cut off leaves a broken manifest beside the last whole one. */
export async function readNewestManifest(
  source: BackupSource,
  files: ManifestFile[],
  crypto: Cryptography,
  pace: Pace,
) {
  for (const file of files) {
    const bytes = await source.read(file.path);
    const manifest = bytes && (await parseManifest(bytes, crypto, pace));
    if (manifest) return { file, manifest };
  }
  return null;
}
