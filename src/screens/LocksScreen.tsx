import { Avatar } from '../components/common/Avatar';
import { Button } from '../components/common/Button';
import { ListRow } from '../components/common/ListRow';
import { RowGroup } from '../components/common/RowGroup';
import { Screen } from '../components/common/Screen';
import { SwitchRow } from '../components/common/SwitchRow';
import { useLibrary } from '../hooks/useLibrary';
import { useLocks } from '../hooks/useLocks';
import { useSettings } from '../hooks/useSettings';

export function LocksScreen() {
  const { appLock } = useSettings();
  const { people } = useLibrary();
  const { setAppLock, setPersonLock, lockNow } = useLocks();
  const hasOpenLock = appLock || people.some(({ locked, concealed }) => locked && !concealed);

  return (
    <Screen title="Locks">
      <RowGroup
        label="Whole app"
        footnote="Locks use your fingerprint, face or device passcode. A browser that has none of these uses a PIN."
      >
        <SwitchRow
          icon="finger-print"
          title="App lock"
          caption="At launch, and after a minute away"
          value={appLock}
          onValueChange={setAppLock}
        />
      </RowGroup>
      <RowGroup
        label="Drawers"
        footnote="Locks stay on this device. They hide documents inside Paperkin, and do not encrypt the stored files."
      >
        {people.length === 0 && (
          <ListRow
            icon="people-outline"
            tone="neutral"
            title="No drawers yet"
            caption="File somebody’s document, and their drawer can be locked here"
          />
        )}
        {people.map((person) => (
          <SwitchRow
            key={person.id}
            leading={<Avatar id={person.id} name={person.displayName} size={36} />}
            title={person.displayName}
            value={person.locked}
            onValueChange={(isOn) => setPersonLock(person, isOn)}
          />
        ))}
      </RowGroup>
      {hasOpenLock && (
        <Button label="Lock now" icon="lock-closed-outline" variant="grey" onPress={lockNow} />
      )}
    </Screen>
  );
}
