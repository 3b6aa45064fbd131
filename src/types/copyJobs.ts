export interface CopyJobs {}
