import type { InviteKind, Roster } from '../wire/values';
import type { Instant } from './calendar';

export type SyncPhase =
  /** The build has no Firebase settings. */
  | 'unavailable'
  | 'off'
  | 'paused'
  /** Removed from the library, or the sign-in or the key is lost. */
  | 'shut-out'
  | 'syncing'
  | 'waiting'
  /** All that can travel has, and something cannot. */
  | 'attention'
  | 'synced';

export interface SyncStatus {
  phase: SyncPhase;
  sendingCount: number;
  downloadingCount: number;
  /** Why it is waiting or needs attention. */
  problem: string | null;
  checkedAt: Instant | null;
}

/** The roster with its names opened. */
export interface Family extends Roster {
  /** This device. */
  deviceId: string;
}

export interface ShareCode {
  inviteId: string;
  kind: InviteKind;
  /** In groups, for reading out and typing. */
  text: string;
  /** Opens the Join screen with the code filled in. */
  link: string;
  expiresAt: Instant | null;
}

/** What using a code would mean. */
export interface JoinPreview {
  kind: InviteKind;
  /** As they were when the code was made. */
  memberNames: string[];
  memberCount: number;
  /** This device's own documents, which go along. */
  documentCount: number;
  leavesLibrary: boolean;
}

/** `missing` means that the cloud lacks one of the files, or holds it damaged. */
export type DownloadState = 'downloading' | 'missing';

export type ConflictChoice = 'current' | 'copy' | 'both';
