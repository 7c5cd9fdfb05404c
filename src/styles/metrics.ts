export const spacing = {
  screen: 20,
  cardGap: 8,
  cardPadding: 14,
  formGap: 16,
};

export const radii = {
  card: 12,
  headerCard: 16,
  sheet: 20,
  pill: 999,
};

export const sizes = {
  control: 52,
  touchTarget: 44,
};

/** Longer than the interval between the two taps of a double tap. */
export const TOUCH_GUARD_DURATION_MS = 400;
