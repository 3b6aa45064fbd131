import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Inbox } from '../../hooks/useInbox';
import { useLibrary } from '../../hooks/useLibrary';
import { spacing } from '../../theme/spacing';
import type { PileChoice, PilePerson } from '../../types/filing';
import { countOf } from '../../utils/format';
import { Avatar } from '../common/Avatar';
import { ListRow } from '../common/ListRow';
import { PickerSheet } from '../common/PickerSheet';
import { RowGroup } from '../common/RowGroup';
import { SectionHeader } from '../common/SectionHeader';

interface Props {
  inbox: Inbox;
}

/** Everybody whom the pile names, to be confirmed once for all of their papers. */
export function PilePeople({ inbox }: Props) {
  const { people: pile, choiceFor, choose, chooseForNewcomers } = inbox;
  const { people } = useLibrary();
  const [asked, setAsked] = useState<PilePerson>();

  function pickerFor(person: PilePerson) {
    const newcomers = pile.filter(
      (other) => other.name !== person.name && choiceFor(other) === 'new',
    );
    const options: { value: PileChoice; label: string }[] = [
      ...people.map(({ id, displayName }) => ({ value: { id }, label: `Same as ${displayName}` })),
      ...newcomers.map(({ name }) => ({ value: { sameAs: name }, label: `Same as ${name}` })),
      { value: 'new', label: 'New person' },
      { value: 'none', label: 'Not in the family' },
    ];
    const current = JSON.stringify(choiceFor(person));
    return { options, chosen: options.find(({ value }) => JSON.stringify(value) === current) };
  }

  function captionFor(person: PilePerson): string {
    const others = person.spellings.filter((spelling) => spelling !== person.name);
    return [
      pickerFor(person).chosen?.label,
      countOf(person.draftIds.length, 'document'),
      others.length > 0 && `also printed as ${others.join(', ')}`,
    ]
      .filter(Boolean)
      .join(' · ');
  }

  const picker = asked && pickerFor(asked);
  const choices = pile.map(choiceFor);
  const forAll = choices.includes('new')
    ? { label: 'Add none', onPress: () => chooseForNewcomers('none') }
    : { label: 'Add all', onPress: () => chooseForNewcomers('new') };
  const newcomerCount = choices.filter((choice) => typeof choice === 'string').length;

  return (
    <>
      <View style={styles.header}>
        <SectionHeader
          title="People in these documents"
          caption="Tap a name if two are one person, or if somebody is not family."
          action={newcomerCount > 1 ? forAll : undefined}
        />
      </View>
      <RowGroup>
        {pile.map((person) => (
          <ListRow
            key={person.name}
            leading={<Avatar name={person.name} size={36} />}
            title={person.name}
            caption={captionFor(person)}
            onPress={() => setAsked(person)}
          />
        ))}
      </RowGroup>
      {asked && picker && (
        <PickerSheet
          visible
          title={`Who is ${asked.name}?`}
          options={picker.options}
          value={picker.chosen?.value}
          onChange={(choice) => choose(asked, choice)}
          onClose={() => setAsked(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The list would clip the link, which reaches past its header.
  header: { paddingEnd: spacing.md },
});
