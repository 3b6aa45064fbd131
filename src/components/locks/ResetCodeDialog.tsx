import { useShare } from '../../hooks/useShare';
import { AppText } from '../common/AppText';
import { Button } from '../common/Button';
import { LockForm, type LockFormProps } from './LockForm';

interface Props extends LockFormProps {
  code: string;
}

export function ResetCodeDialog({ code, busy, onAnswer, onDismiss }: Props) {
  const { copyText } = useShare();
  return (
    <LockForm
      title="Keep this reset code"
      message="It is the only way in if you cannot unlock. Write it down, away from this device."
      submitLabel="I have kept it"
      busy={busy}
      onSubmit={() => onAnswer('continue')}
      onDismiss={onDismiss}
    >
      <AppText variant="heading" align="center" selectable>
        {code}
      </AppText>
      <Button
        label="Copy"
        icon="copy-outline"
        variant="grey"
        onPress={() => copyText(code, 'Reset code')}
      />
    </LockForm>
  );
}
