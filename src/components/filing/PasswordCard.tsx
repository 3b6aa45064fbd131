import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { useDraftPassword } from '../../hooks/useDraftPassword';
import { spacing } from '../../theme/spacing';
import type { SourceFile } from '../../types/records';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { TextField } from '../common/TextField';

interface Props {
  draftId: string;
  file: SourceFile;
}

export function PasswordCard({ draftId, file }: Props) {
  const { unlock, busy, error } = useDraftPassword(draftId, file);
  const [password, setPassword] = useState('');
  const handleOpen = () => unlock(password);

  return (
    <Card contentStyle={styles.content}>
      <AppText variant="subtitle" heading={2}>
        {file.name} has a password
      </AppText>
      <AppText color="secondary">
        Type it once to have the document read. Without it you can still save the file, unread.
      </AppText>
      <TextField
        label="Password"
        value={password}
        hint="For an e-Aadhaar: the name’s first four letters in capitals, then the year of birth."
        error={error}
        autoFocus
        secureTextEntry
        autoCapitalize="none"
        autoComplete="off"
        onChangeText={setPassword}
        onSubmitEditing={handleOpen}
      />
      <Button
        label="Open"
        icon="key-outline"
        busy={busy}
        disabled={!password}
        onPress={handleOpen}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm },
});
