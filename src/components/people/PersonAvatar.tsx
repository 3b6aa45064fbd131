import type { Person } from '../../types/library';
import { Avatar } from '../common/Avatar';

interface Props {
  person: Person;
  size?: number;
}

export function PersonAvatar({ person, size = 36 }: Props) {
  return <Avatar id={person.id} name={person.displayName} locked={person.concealed} size={size} />;
}
