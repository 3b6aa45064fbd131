import type { IconName } from '../components/common/Icon';

export interface Destination<Name extends string = string> {
  name: Name;
  label: string;
  icon: IconName;
  activeIcon: IconName;
}

export const TABS = [
  { name: 'Home', label: 'Home', icon: 'home-outline', activeIcon: 'home' },
  { name: 'Library', label: 'Library', icon: 'folder-open-outline', activeIcon: 'folder-open' },
  { name: 'Search', label: 'Search', icon: 'search-outline', activeIcon: 'search' },
  { name: 'Settings', label: 'Settings', icon: 'settings-outline', activeIcon: 'settings' },
] as const satisfies Destination[];

/** Screens that have a place on the side rail, but none on the tab bar. */
export const SHORTCUTS = [
  { name: 'Expiring', label: 'Expiring', icon: 'alarm-outline', activeIcon: 'alarm' },
  { name: 'Vehicles', label: 'Vehicles', icon: 'car-outline', activeIcon: 'car' },
  { name: 'Inbox', label: 'Inbox', icon: 'file-tray-outline', activeIcon: 'file-tray' },
  { name: 'RecycleBin', label: 'Recycle Bin', icon: 'trash-outline', activeIcon: 'trash' },
] as const satisfies Destination[];
