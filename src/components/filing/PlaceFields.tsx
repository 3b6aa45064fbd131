import { useLibrary } from '../../hooks/useLibrary';
import type { Review } from '../../hooks/useReview';
import { kindFacts } from '../../reading/catalogue';
import type { LibraryDocument } from '../../types/library';
import { choiceFromKey, choiceKey } from '../../utils/choices';
import { isReceiptKind } from '../../utils/documents';
import { folderLook } from '../documents/folderLook';
import { ChoiceField } from './ChoiceField';

interface Props {
  review: Review;
  showsAll: boolean;
}

const asOption = ({ id, displayName }: LibraryDocument) => ({ value: id, label: displayName });

/** Where the document goes, and what it goes with. */
export function PlaceFields({ review: { filing, change }, showsAll }: Props) {
  const { folders, vehicles, documents } = useLibrary();
  const { form, policy, edition, editionChoices } = filing;
  const { vehicleSlot, renewable } = kindFacts(form.kind);
  const isOlder = edition?.isReplaced === false;

  return (
    <>
      <ChoiceField
        label="Folder"
        options={folders.map(({ id, name }) => ({ value: id, label: name, ...folderLook(id) }))}
        value={form.folderId}
        onChange={(folderId) => change({ folderId })}
      />
      {(showsAll ||
        vehicleSlot !== null ||
        form.vehicle !== 'none' ||
        form.registrationNo !== '') && (
        <ChoiceField
          label="Vehicle"
          options={[
            ...vehicles.map(({ id, label, registrationNo }) => ({
              value: id,
              label,
              caption: registrationNo,
            })),
            { value: 'new', label: `Add ${form.registrationNo.trim() || 'it'} as new vehicle` },
            { value: 'none', label: 'No vehicle' },
          ]}
          value={choiceKey(form.vehicle)}
          onChange={(key) => change({ vehicle: choiceFromKey(key) })}
        />
      )}
      {isReceiptKind(form.kind) && (
        <ChoiceField
          label="Receipt for"
          options={[
            ...documents.filter(({ isPolicy }) => isPolicy).map(asOption),
            { value: null, label: 'The policy with this number, once it is filed' },
          ]}
          value={policy?.id ?? null}
          onChange={(policyId) => change({ policyId })}
        />
      )}
      {editionChoices.length > 0 && (showsAll || renewable || edition !== null) && (
        <ChoiceField
          label={isOlder ? 'Replaced by' : 'Replaces'}
          hint={
            edition
              ? `${isOlder ? 'This one' : 'That one'} goes to Old policies, with no reminder.`
              : undefined
          }
          options={[...editionChoices.map(asOption), { value: null, label: 'Nothing' }]}
          value={form.editionId}
          onChange={(editionId) => change({ editionId })}
        />
      )}
    </>
  );
}
