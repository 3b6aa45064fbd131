import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import type { TextInput } from 'react-native';

import { Screen } from '../components/common/Screen';
import { SearchField } from '../components/common/SearchField';
import { ShutDrawersNotice } from '../components/locks/ShutDrawersNotice';
import { SearchResults } from '../components/search/SearchResults';

export function SearchScreen() {
  const [typed, setTyped] = useState('');
  const field = useRef<TextInput>(null);
  useFocusEffect(useCallback(() => field.current?.focus(), []));

  return (
    <Screen
      title="Search"
      scroll={false}
      toolbar={
        <>
          <SearchField
            ref={field}
            label="Search documents"
            placeholder="Any word, name or number"
            value={typed}
            onChangeText={setTyped}
          />
          <ShutDrawersNotice />
        </>
      }
    >
      <SearchResults typed={typed} onSearch={setTyped} />
    </Screen>
  );
}
