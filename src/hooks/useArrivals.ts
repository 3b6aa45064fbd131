import { StackActions, useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';

import type { Arrival } from '../types/draft';
import { screenFor } from '../utils/drafts';
import { useFeedback } from './useFeedback';
import { useServices } from './useServices';
import { useSettings } from './useSettings';
import { useStoreValue } from './useStoreValue';

/** Leads each batch of files on: first its refusals, then "one document or many?", then a screen. */
export function useArrivals() {
  const { intake, drafts } = useServices();
  const { attempt, notify } = useFeedback();
  const navigation = useNavigation();
  const { progress, arrivals } = useStoreValue(intake.state);
  const [acknowledged, setAcknowledged] = useState<Arrival>();

  const arrival = useSettings().onboarded ? arrivals[0] : undefined;
  const refusals = arrival === acknowledged ? [] : (arrival?.refusals ?? []);
  const draftIds = refusals.length > 0 ? [] : (arrival?.draftIds ?? []);
  const needsNoAnswer = refusals.length === 0 && draftIds.length <= 1;

  function dismiss() {
    if (arrival) intake.dismiss(arrival);
  }

  function openFirstDraft() {
    dismiss();
    const draft = drafts.visible.getState().find(({ id }) => id === draftIds[0]);
    if (draft) navigation.dispatch(StackActions.push(screenFor(draft), { draftId: draft.id }));
    else if (draftIds.length > 0)
      notify('It is waiting in a locked drawer. Unlock that to file it.');
  }

  const moveOn = useEffectEvent(openFirstDraft);
  useEffect(() => {
    if (arrival && needsNoAnswer) moveOn();
  }, [arrival, needsNoAnswer]);

  return {
    progress,
    cancel: intake.cancel,
    refusals,
    acknowledgeRefusals: () => setAcknowledged(arrival),
    retryRefusals: () => {
      dismiss();
      if (arrival) attempt(arrival.retry);
    },
    pileSize: draftIds.length > 1 ? draftIds.length : 0,
    keepApart: () => {
      dismiss();
      navigation.navigate('Inbox');
    },
    joinAll: () =>
      attempt(async () => {
        const [firstId = '', ...otherIds] = draftIds;
        dismiss();
        await drafts.join(firstId, otherIds);
        await drafts.setStage(firstId, 'pages');
        openFirstDraft();
      }),
  };
}
