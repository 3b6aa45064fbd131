import type { Tone } from '../../theme/colors';
import type { Action } from '../../types/feedback';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Sheet, type SheetProps } from './Sheet';

export interface SheetAction extends Action {
  icon: IconName;
  hint?: string;
  tone?: Tone;
  destructive?: boolean;
  disabled?: boolean;
}

interface Props extends SheetProps {
  actions: readonly SheetAction[];
}

/** Destructive rows come last and are pinned, so that they are never below a scroll. */
export function ActionSheet({ actions, ...sheet }: Props) {
  const renderRow = ({ label, hint, onPress, ...row }: SheetAction) => (
    <ListRow
      key={label}
      {...row}
      title={label}
      caption={hint}
      chevron={false}
      onPress={() => {
        sheet.onClose();
        onPress();
      }}
    />
  );
  const pinned = actions.filter((action) => action.destructive);

  return (
    <Sheet {...sheet} padded={false} footer={pinned.length > 0 && pinned.map(renderRow)}>
      {actions.filter((action) => !action.destructive).map(renderRow)}
    </Sheet>
  );
}
