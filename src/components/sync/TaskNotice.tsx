import type { useTask } from '../../hooks/useTask';
import { Banner } from '../common/Banner';
import { ProgressCard } from '../common/ProgressCard';

interface Props {
  task: ReturnType<typeof useTask>;
  label: string;
}

/** Only the download that comes before a change has progress, and only it can be cancelled. */
export function TaskNotice({ task: { busy, progress, error, cancel }, label }: Props) {
  if (error !== null) return <Banner tone="danger" message={error} />;
  if (progress) {
    return (
      <ProgressCard label="Downloading every page first" progress={progress} onCancel={cancel} />
    );
  }
  return busy && <ProgressCard label={label} />;
}
