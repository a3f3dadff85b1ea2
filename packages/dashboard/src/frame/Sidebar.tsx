import { can, ROLE_LABELS } from '@mbi/domain';
import { mdiMenu, mdiUnfoldMoreHorizontal } from '@mdi/js';
import { type ReactElement, useState } from 'react';
import { Link, NavLink } from 'react-router';

import { SignOutButton } from '../account/SignOutButton';
import { useCompany } from '../company/useCompany';
import { Button } from '../components/Button';
import { Icon } from '../components/Icon';
import { PAGE_GROUPS } from '../pages';
import { useSharedQuery } from '../reports/useReport';

/** A column on wide windows, and a bar with a menu on narrow ones. */
export function Sidebar(): ReactElement {
  const { company, role } = useCompany();
  const [menuOpen, setMenuOpen] = useState(false);
  const search = String(useSharedQuery());
  const groups = Object.entries(PAGE_GROUPS)
    .map(([heading, pages]) => ({
      heading,
      pages: pages.filter(({ permission }) => !permission || can(role, permission)),
    }))
    .filter(({ pages }) => pages.length > 0);
  return (
    <aside className="sidebar">
      <div className="sidebar-top">
        <Link to="/" className="switcher" title="Switch company">
          <span className="grow">
            <strong>{company.name}</strong>
            <small>{ROLE_LABELS[role]}</small>
          </span>
          <Icon path={mdiUnfoldMoreHorizontal} />
        </Link>
        <Button icon={mdiMenu} aria-expanded={menuOpen} onClick={() => setMenuOpen(!menuOpen)}>
          Menu
        </Button>
      </div>
      <nav aria-label="Pages" data-open={menuOpen}>
        {groups.map(({ heading, pages }) => (
          <div key={heading} role="group" aria-label={heading}>
            <small aria-hidden>{heading}</small>
            {pages.map(({ path, title, icon }) => (
              <NavLink
                key={path}
                to={{ pathname: `/${company.id}/${path}`, search }}
                onClick={() => setMenuOpen(false)}
              >
                <Icon path={icon} />
                {title}
              </NavLink>
            ))}
          </div>
        ))}
        <div className="sidebar-end">
          <a href="/">Open the app</a>
          <SignOutButton />
        </div>
      </nav>
    </aside>
  );
}
