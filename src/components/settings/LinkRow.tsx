import { useNavigation } from '@react-navigation/native';

import type { StackParams } from '../../types/navigation';
import { ListRow } from '../common/ListRow';
import type { RowProps } from '../common/RowContent';

type PlainScreen = {
  [Name in keyof StackParams]: undefined extends StackParams[Name] ? Name : never;
}[keyof StackParams];

interface Props extends RowProps {
  to: PlainScreen;
  value?: string;
}

export function LinkRow({ to, ...row }: Props) {
  const navigation = useNavigation();
  return <ListRow {...row} onPress={() => navigation.navigate(to)} />;
}
