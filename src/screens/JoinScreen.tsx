import { useEffect, useState } from 'react';

import { AppText } from '../components/common/AppText';
import { Button } from '../components/common/Button';
import { Screen } from '../components/common/Screen';
import { TextField } from '../components/common/TextField';
import { JoinSummary } from '../components/sync/JoinSummary';
import { checkMemberName } from '../components/sync/syncWords';
import { TaskNotice } from '../components/sync/TaskNotice';
import { useFeedback } from '../hooks/useFeedback';
import { useSyncActions } from '../hooks/useSync';
import { useTask } from '../hooks/useTask';
import type { ScreenProps } from '../types/navigation';
import type { JoinPreview } from '../types/sync';

const JOINING = {
  title: 'Join a library',
  intro: 'On the other device, open Settings, then Sync and family sharing, and make an invite.',
  label: 'Invite code',
};
const RECOVERING = {
  title: 'Recover your library',
  intro: 'Type the code from the page that you printed or saved when you turned sync on.',
  label: 'Recovery code',
};

export function JoinScreen({ navigation, route: { params } }: ScreenProps<'Join'>) {
  const { previewCode, join } = useSyncActions();
  const { notify } = useFeedback();
  const linkedCode = params?.code;
  const [code, setCode] = useState('');
  const [name, setName] = useState('');
  const [nameError, setNameError] = useState<string>();
  const [checked, setChecked] = useState<{ code: string; preview: JoinPreview }>();
  const [checking, joining] = [useTask(), useTask()];

  // A code is a secret, so it moves from the link into the field and out of the address bar.
  if (linkedCode && linkedCode !== code) setCode(linkedCode);
  useEffect(() => {
    if (linkedCode) navigation.setParams({ code: undefined });
  }, [linkedCode, navigation]);

  const words = params?.mode === 'recover' ? RECOVERING : JOINING;
  const preview = checked?.code === code ? checked.preview : undefined;
  const needsName = preview?.kind === 'family';
  const joinLabel = preview?.kind === 'recovery' ? 'Recover library' : 'Join library';

  function handleSubmit() {
    if (!preview) {
      checking.run(async () => setChecked({ code, preview: await previewCode(code) }));
      return;
    }
    const error = needsName ? checkMemberName(name) : undefined;
    setNameError(error);
    if (error || joining.busy) return;
    joining.run(async (options) => {
      await join(code, needsName ? name.trim() : null, options);
      notify('This device is in the library. Its papers are on their way.');
      navigation.popTo('Sync');
    });
  }

  return (
    <Screen
      title={words.title}
      footer={
        <Button
          label={preview ? joinLabel : 'Continue'}
          size="large"
          busy={checking.busy || joining.busy}
          onPress={handleSubmit}
        />
      }
    >
      <AppText color="secondary">{words.intro}</AppText>
      <TextField
        label={words.label}
        value={code}
        hint="28 letters and digits. Capitals and dashes do not matter."
        error={checking.error ?? undefined}
        autoFocus={!code}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        onChangeText={(text) => {
          checking.cancel();
          setCode(text);
        }}
        onSubmitEditing={handleSubmit}
      />
      {preview && <JoinSummary preview={preview} />}
      {needsName && (
        <TextField
          label="Your name"
          value={name}
          hint="Your family sees it on the documents that you add."
          error={nameError}
          autoCapitalize="words"
          onChangeText={(text) => {
            setNameError(undefined);
            setName(text);
          }}
          onSubmitEditing={handleSubmit}
        />
      )}
      <TaskNotice task={joining} label="Joining the library" />
    </Screen>
  );
}
