import { scale } from './scale';

export const spacing = {
  xs: scale(4),
  sm: scale(8),
  md: scale(12),
  lg: scale(16),
  gutter: scale(18),
  xl: scale(24),
  xxl: scale(36),
};

export const radii = {
  badge: 4,
  input: 10,
  card: 15,
  dialog: 22,
  pill: 999,
};

export const sizes = {
  touchTarget: 44,
  /** Height of a pill button and of an input. */
  control: scale(56),
  header: scale(52),
  iconSmall: scale(16),
  icon: scale(20),
  iconLarge: scale(24),
  /** Height of the tab bar above the bottom safe-area inset. */
  tabBar: 64,
  punchCircle: 68,
  maxContentWidth: 640,
};

/** Height that the tab bar and its raised circle cover above the safe area. */
export const TAB_BAR_CLEARANCE = sizes.tabBar + sizes.punchCircle / 2;
