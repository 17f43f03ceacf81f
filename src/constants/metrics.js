export const SPACE = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, section: 32, page: 40 };

export const RADIUS = { control: 12, card: 16, canvas: 24, pill: 32 };

export const SIZE = {
  touchTarget: 48,
  control: 52,
  tabBar: 64,
  maxTabBarWidth: 460,
  sidePanel: 380,
  maxSheetWidth: 480,
  maxFormWidth: 640,
  tabletBreakpoint: 768,
  shortBreakpoint: 600,
};

export const ELEVATION = {
  card: { boxShadow: '0 1px 3px rgba(26, 26, 46, 0.12)' },
  floating: { boxShadow: '0 4px 12px rgba(26, 26, 46, 0.28)' },
};
