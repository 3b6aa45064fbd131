/** Rows that Settings and Backup both show. */
export const RESTORE_LINK = {
  to: 'Restore',
  title: 'Restore',
  caption: 'Bring documents back from a saved copy',
  icon: 'arrow-undo',
  tone: 'amber',
} as const;

export const LIBRARY_CHECK_LINK = {
  to: 'LibraryCheck',
  title: 'Check my library',
  caption: 'Look for missing or damaged files',
  icon: 'pulse',
  tone: 'cyan',
} as const;
