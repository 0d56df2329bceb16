import type { JSX } from 'react';
import logoUrl from '../../../../assets/logo.svg';

export function Logo({ size }: { size: number }): JSX.Element {
  return <img src={logoUrl} alt="" width={size} height={size} />;
}
