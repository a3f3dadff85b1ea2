import type { ComponentProps, ReactNode } from 'react';

import { Row } from '../Row/Row';
import type { Phrase } from '../Text/PhraseText';

interface Props extends Pick<
  ComponentProps<typeof Row>,
  'detail' | 'quantity' | 'before' | 'quiet' | 'onPress'
> {
  /** "From" */
  lead: string;
  place: Phrase | string | undefined;
  placeholder?: string;
}

/** "From Goods in ⌄". Without `onPress`, where there is nothing to choose, it only says where. */
export function PlaceRow({ place, placeholder = 'Choose a zone', ...rest }: Props): ReactNode {
  return (
    <Row
      title={place ?? placeholder}
      strong={!place}
      chevron={Boolean(rest.onPress) && 'down'}
      {...rest}
    />
  );
}
