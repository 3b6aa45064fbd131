import { useState } from 'react';

import { BUILT_IN_FOLDER_NAMES } from '../../constants/folders';
import type { Review } from '../../hooks/useReview';
import { kindFacts, KINDS } from '../../reading/catalogue';
import { IconButton } from '../common/IconButton';
import { PickerSheet } from '../common/PickerSheet';
import { folderLook } from '../documents/folderLook';

interface Props {
  review: Review;
}

const OPTIONS = KINDS.map(({ id, label, folder }) => ({
  value: id,
  label,
  caption: BUILT_IN_FOLDER_NAMES[folder],
  ...folderLook(folder),
}));

export function KindPicker({ review: { filing, change } }: Props) {
  const [isOpen, setOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="chevron-down"
        label="Choose from the list"
        color="secondary"
        onPress={() => setOpen(true)}
      />
      <PickerSheet
        visible={isOpen}
        title="What is it?"
        options={OPTIONS}
        value={filing.form.kind}
        onChange={(kind) => change({ kind, docType: kindFacts(kind).label })}
        onClose={() => setOpen(false)}
      />
    </>
  );
}
