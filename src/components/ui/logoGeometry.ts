/** The mark on a 100 × 100 canvas: a sun behind two bands of mist, in a ring of the 24 solar terms. */
export const LOGO_SIZE = 100;

export const LOGO_SUN = { cx: 50, cy: 50, r: 30 };

export const LOGO_MIST = { path: 'M16 60H62M40 70H80', strokeWidth: 5 };

export const LOGO_RING = {
  path: Array.from({ length: 24 }, (_, index) => {
    const angle = (index * Math.PI) / 12;
    const formatPoint = (radius: number) =>
      `${(50 + radius * Math.sin(angle)).toFixed(2)} ${(50 - radius * Math.cos(angle)).toFixed(2)}`;
    return `M${formatPoint(45)}L${formatPoint(48.5)}`;
  }).join(''),
  strokeWidth: 1,
};
