import { can, type Permission, type Role } from '@mbi/domain';
import type { CompanyView, DeviceState } from '@mbi/sync';
import { useSelector } from 'react-redux';

/** A part of the device's state. The component renders again only when that part changes. */
export const useDevice = useSelector.withTypes<DeviceState>();

/**
 * Something read from the open company. A new view follows every change, so select values or
 * records, or pass `isEqual` for a list or an object that the selector builds.
 */
export function useCompany<T>(
  select: (view: CompanyView) => T,
  isEqual?: (a: T, b: T) => boolean,
): T {
  return useDevice(({ view }) => {
    if (!view) throw new Error('No company is open');
    return select(view);
  }, isEqual);
}

export const useUserId = (): string | undefined => useDevice(({ user }) => user?.id);
export const useRole = (): Role => useCompany(view => view.role);
export const useCan = (permission: Permission): boolean => can(useRole(), permission);
