import type { JSX, ReactNode } from 'react';
import { NavLink } from 'react-router';
import classes from './TabLinks.module.css';

interface TabLinksProps {
  label: string;
  links: { path: string; label: string }[];
  /** Stands after the tabs. */
  children?: ReactNode;
}

/** Tabs that each have their own URL. */
export function TabLinks({
  label,
  links,
  children,
}: TabLinksProps): JSX.Element {
  return (
    <nav aria-label={label} className={classes.tabs}>
      {links.map(link => (
        <NavLink key={link.path} to={link.path} className={classes.tab}>
          {link.label}
        </NavLink>
      ))}
      {children}
    </nav>
  );
}
