import { scaleSize } from './scale';

export const spacing = {
  xs: scaleSize(4),
  sm: scaleSize(8),
  md: scaleSize(12),
  lg: scaleSize(16),
  gutter: scaleSize(18),
  xl: scaleSize(24),
  xxl: scaleSize(36),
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
  control: scaleSize(56),
  header: scaleSize(52),
  iconSmall: scaleSize(16),
  icon: scaleSize(20),
  iconLarge: scaleSize(24),
  /** Height of the tab bar above the bottom safe-area inset. */
  tabBar: 64,
  punchCircle: 68,
  maxContentWidth: 640,
};

/** Height that the tab bar and its raised circle cover above the safe area. */
export const TAB_BAR_CLEARANCE = sizes.tabBar + sizes.punchCircle / 2;
