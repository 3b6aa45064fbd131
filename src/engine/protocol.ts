import type { JobInput, JobName } from '../types/engine';
import type { Box, Size } from '../types/geometry';
import type { Progress } from '../types/work';

/** What the app asks of the engine. */
export interface EngineCalls {
  run(jobId: number, name: JobName, input: JobInput<JobName>): Promise<unknown>;
  cancel(jobId: number): void;
}

export interface MediaCalls {
  mediaSize(mediaId: string): Promise<number>;
  readMedia(mediaId: string, offset: number, length: number): Promise<Uint8Array>;
}

/** What the engine asks of every host. */
export interface HostCalls extends MediaCalls {
  reportProgress(jobId: number, progress: Progress): void;
}

export interface NativeWord {
  text: string;
  /** In pixels from the top left. */
  box: Box;
}

/** What a phone does better than its web view. */
export interface PhoneCalls extends MediaCalls {
  /** An upright copy that is small enough for the bridge, and the original's upright size. */
  shrinkPhoto(mediaId: string, seeThrough: boolean): Promise<{ bytes: Uint8Array; size: Size }>;
  /** Lines of words, each line in reading order. */
  recognizeText(jpeg: Uint8Array): Promise<NativeWord[][]>;
}
