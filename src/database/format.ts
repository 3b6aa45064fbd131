/** Raise this, with a migration and a stored sample, when a stored shape changes. */
export const FORMAT_VERSION = 1;

export const FORMAT_KEY = 'format';

export function assertReadableFormat(stored: string | null | undefined): void {
  if (Number(stored) > FORMAT_VERSION) {
    throw new Error(
      'This library was saved by a newer version of Paperkin. Update the app to open it.',
    );
  }
}
