import { useNavigation } from '@react-navigation/native';
import { ScrollView, StyleSheet, View } from 'react-native';

import { useDocumentCounts } from '../../hooks/useDocumentCounts';
import { useLayout } from '../../hooks/useLayout';
import { useLibrary } from '../../hooks/useLibrary';
import { usePersonActions } from '../../hooks/usePersonActions';
import { spacing } from '../../theme/spacing';
import { AppText } from '../common/AppText';
import { Card } from '../common/Card';
import { RowContent } from '../common/RowContent';
import { describeDrawer } from '../people/describeDrawer';
import { PersonAvatar } from '../people/PersonAvatar';
import { shortName } from '../people/shortName';
import { Grid } from './Grid';
import { HomeSection } from './HomeSection';

const MOST_SHOWN = 12;

const wideColumnsFor = (peopleCount: number) => Math.min(Math.max(peopleCount, 4), 6);

export function Drawers() {
  const navigation = useNavigation();
  const { isWide, gutter } = useLayout();
  const { people } = useLibrary();
  const countIn = useDocumentCounts('personId');
  const { add } = usePersonActions();

  if (people.length === 0) {
    return (
      <HomeSection title="Family">
        <Card dashed padded={false} onPress={add}>
          <RowContent
            icon="person-add-outline"
            title="Add a person"
            caption="Or let Paperkin find the names on your documents"
          />
        </Card>
      </HomeSection>
    );
  }

  const tiles = people.slice(0, MOST_SHOWN).map((person) => (
    <Card
      key={person.id}
      label={`${person.displayName} ${describeDrawer(person, countIn(person.id))}`}
      onPress={() => navigation.navigate('Person', { personId: person.id })}
      style={!isWide && styles.inStrip}
      contentStyle={styles.tile}
    >
      <PersonAvatar person={person} size={40} />
      <View style={styles.words}>
        <AppText variant="label" align="center" numberOfLines={1}>
          {shortName(person, people)}
        </AppText>
        <AppText variant="caption" align="center" color="secondary" numberOfLines={1}>
          {describeDrawer(person, countIn(person.id))}
        </AppText>
      </View>
    </Card>
  ));

  return (
    <HomeSection
      title="Family"
      caption={people.length > MOST_SHOWN ? `${MOST_SHOWN} of ${people.length} people` : undefined}
      action={{
        label: 'Manage',
        accessibilityLabel: 'Manage people',
        onPress: () => navigation.navigate('People'),
      }}
    >
      {isWide ? (
        <Grid columns={wideColumnsFor(people.length)}>{tiles}</Grid>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          style={{ marginHorizontal: -gutter }}
          contentContainerStyle={[styles.strip, { paddingHorizontal: gutter }]}
        >
          {tiles}
        </ScrollView>
      )}
    </HomeSection>
  );
}

const styles = StyleSheet.create({
  strip: { gap: spacing.sm },
  inStrip: { minWidth: 96, maxWidth: 140 },
  tile: { alignItems: 'center', gap: spacing.xs, paddingHorizontal: spacing.xs },
  words: { alignSelf: 'stretch' },
});
