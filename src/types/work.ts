export interface Progress {
  done: number;
  total: number;
}

/** What every long piece of work accepts. */
export interface WorkOptions {
  signal?: AbortSignal;
  onProgress?: (progress: Progress) => void;
}

export type Unsubscribe = () => void;
