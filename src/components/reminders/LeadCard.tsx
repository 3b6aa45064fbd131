import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDebouncedCallback } from 'use-debounce';

import { useChangeSettings, useSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme/spacing';
import { MAX_LEAD_DAYS } from '../../types/settings';
import { countOf } from '../../utils/format';
import { Card } from '../common/Card';
import { ChipRow } from '../common/ChipRow';
import { RowContent } from '../common/RowContent';
import { TextField } from '../common/TextField';
import type { Lead } from './leads';

interface Props {
  lead: Lead;
}

const USUAL_LEADS = [0, 7, 15, 30, 60, MAX_LEAD_DAYS].map((value) => ({
  value,
  label: value === 0 ? 'On the day' : countOf(value, 'day'),
}));

// Long enough that the 4 of "45" is not taken for an answer.
const TYPING_PAUSE_MS = 800;

const isLead = (text: string) => /^\d+$/.test(text.trim()) && Number(text) <= MAX_LEAD_DAYS;

export function LeadCard({ lead: { setting, ...row } }: Props) {
  const days = useSettings()[setting];
  const changeSettings = useChangeSettings();
  const [typed, setTyped] = useState<string | null>(null);
  const isWrong = Boolean(typed) && !isLead(typed ?? '');

  const saveTyped = useDebouncedCallback(
    (text: string) => {
      if (isLead(text)) changeSettings({ [setting]: Number(text) });
    },
    TYPING_PAUSE_MS,
    { flushOnExit: true },
  );

  function handleType(text: string) {
    setTyped(text);
    saveTyped(text);
  }

  function handleLeave() {
    saveTyped.flush();
    if (!isWrong) setTyped(null);
  }

  function handleChoose(value: number) {
    saveTyped.cancel();
    setTyped(null);
    changeSettings({ [setting]: value });
  }

  return (
    <View role="group" aria-label={row.title}>
      <Card padded={false}>
        <RowContent {...row} />
        <View style={styles.choices}>
          <ChipRow
            wrap
            label="Usual choices"
            options={USUAL_LEADS}
            value={days}
            onChange={handleChoose}
          />
          <TextField
            label="Days before expiry"
            value={typed ?? String(days)}
            error={isWrong ? `Type a whole number from 0 to ${MAX_LEAD_DAYS}.` : null}
            inputMode="numeric"
            returnKeyType="done"
            selectTextOnFocus
            onChangeText={handleType}
            onBlur={handleLeave}
          />
        </View>
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  choices: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
