import { useState } from 'react';

import { useGoBack } from '../../hooks/useGoBack';
import { useVehicleActions } from '../../hooks/useVehicles';
import type { Vehicle } from '../../types/library';
import { ActionSheet } from '../common/ActionSheet';
import { IconButton } from '../common/IconButton';
import { LinkSheet } from './LinkSheet';
import { VehicleSheet } from './VehicleSheet';

interface Props {
  vehicle: Vehicle;
}

export function VehicleMenu({ vehicle }: Props) {
  const goBack = useGoBack();
  const { remove } = useVehicleActions();
  const [sheet, setSheet] = useState<'actions' | 'edit' | 'link' | null>(null);
  const handleClose = () => setSheet(null);

  return (
    <>
      <IconButton
        icon="ellipsis-vertical"
        label={`Options for ${vehicle.label}`}
        color="secondary"
        onPress={() => setSheet('actions')}
      />
      <ActionSheet
        visible={sheet === 'actions'}
        onClose={handleClose}
        title={vehicle.label}
        actions={[
          {
            icon: 'pencil-outline',
            label: 'Edit',
            hint: 'Its name, number or owner',
            onPress: () => setSheet('edit'),
          },
          {
            icon: 'link-outline',
            label: 'Link documents',
            hint: 'For papers that do not print its number',
            onPress: () => setSheet('link'),
          },
          {
            icon: 'trash-outline',
            label: 'Remove',
            hint: 'Its documents stay',
            destructive: true,
            onPress: () => remove(vehicle, goBack),
          },
        ]}
      />
      {sheet === 'edit' && <VehicleSheet vehicle={vehicle} onClose={handleClose} />}
      {sheet === 'link' && <LinkSheet vehicle={vehicle} onClose={handleClose} />}
    </>
  );
}
