export const spacing = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = {
  bubbleJoint: 5,
  pill: 9,
  segment: 12,
  control: 15,
  row: 17,
  card: 21,
  sheet: 24,
  round: 999,
};

export const sizes = {
  touchTarget: 44,
  control: 46,
  largeControl: 50,
  header: 56,
  bottomBar: 58,
  rail: 96,
  detailPane: 392,
  form: 420,
  dialog: 640,
  readableContent: 760,
};

export const iconSizes = { xs: 14, sm: 16, md: 20, lg: 24 };

export const opacities = { pressed: 0.72, disabled: 0.45 };
