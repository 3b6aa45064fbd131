import type { Device } from '../Device';
import type { SourceFiles } from '../files/SourceFiles';
import type { JobContext } from '../JobContext';

/** For the jobs that look inside files rather than at their pixels. */
export interface EngineContext extends JobContext {
  files: SourceFiles;
  device: Device;
}
