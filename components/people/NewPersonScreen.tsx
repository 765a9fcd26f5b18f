import type { ReactElement } from 'react';

import { PersonForm } from './PersonForm';

type NewPersonScreenProps = {
  /** Text from a search that found nobody. Its first word becomes the first name. */
  name?: string;
  isMe?: boolean;
};

export function NewPersonScreen({ name = '', isMe }: NewPersonScreenProps): ReactElement {
  const [firstName, ...otherNames] = name.trim().split(/\s+/);
  return (
    <PersonForm
      defaults={{ first_name: firstName, last_name: otherNames.join(' '), is_me: isMe }}
    />
  );
}
