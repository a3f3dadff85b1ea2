import type { ComponentProps, ReactElement } from 'react';

import { Icon } from './Icon';

interface Props extends ComponentProps<'button'> {
  variant?: 'primary' | 'outline' | 'quiet';
  icon?: string;
}

export function Button({ variant = 'outline', icon, children, ...rest }: Props): ReactElement {
  return (
    <button type="button" className={`button ${variant}`} {...rest}>
      {icon && <Icon path={icon} />}
      {children}
    </button>
  );
}
