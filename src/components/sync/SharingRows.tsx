import { useState } from 'react';

import { useFeedback } from '../../hooks/useFeedback';
import { type FamilyView, useSyncActions } from '../../hooks/useSync';
import { useTask } from '../../hooks/useTask';
import type { ShareCode } from '../../types/sync';
import { dateOf, formatDate } from '../../utils/calendar';
import { ListRow } from '../common/ListRow';
import { Pill } from '../common/Pill';
import { RowGroup } from '../common/RowGroup';
import { CodeSheet } from './CodeSheet';
import { NAME_PROMPT } from './syncWords';
import { TaskNotice } from './TaskNotice';

interface Props {
  family: FamilyView;
}

export function SharingRows({ family: { me, isKeeper, recovery } }: Props) {
  const { createCode, setName } = useSyncActions();
  const { attempt, confirm, promptText } = useFeedback();
  const [code, setCode] = useState<ShareCode>();
  const task = useTask();
  const show = (kind: ShareCode['kind']) => task.run(async () => setCode(await createCode(kind)));

  async function inviteFamily() {
    const name = me.name ?? (await promptText(NAME_PROMPT));
    if (!name) return;
    if (!me.name) await setName(name);
    show('family');
  }

  async function makeRecoveryCode() {
    const question = {
      title: 'Make a new recovery code?',
      message: 'The one that you have now will stop working.',
      confirmLabel: 'Make new code',
    };
    if (!recovery || (await confirm(question))) show('recovery');
  }

  return (
    <>
      <RowGroup label="Codes">
        <ListRow
          icon="key"
          tone="amber"
          title={recovery ? 'Make a new recovery code' : 'Get your recovery code'}
          caption={
            recovery
              ? `Yours was made on ${formatDate(dateOf(recovery.createdAt))}`
              : 'Your only way back if you lose your devices'
          }
          badge={!recovery && <Pill label="To do" tone="warning" />}
          disabled={task.busy}
          onPress={() => attempt(makeRecoveryCode)}
        />
        <ListRow
          icon="laptop"
          tone="indigo"
          title="Add my other device"
          caption="It can change all that you can"
          disabled={task.busy}
          onPress={() => show('device')}
        />
        {isKeeper && (
          <ListRow
            icon="person-add"
            tone="violet"
            title="Invite a family member"
            caption="They can view, search, export and add"
            disabled={task.busy}
            onPress={() => attempt(inviteFamily)}
          />
        )}
      </RowGroup>
      <TaskNotice task={task} label="Making a code" />
      {code && <CodeSheet code={code} onClose={() => setCode(undefined)} />}
    </>
  );
}
