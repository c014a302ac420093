/** Hallroll's mark, a ticked hall door, as strokes in a 100 by 100 box. */
export const MARK = {
  path: 'M27 76V46a23 23 0 0 1 46 0v30M19 76h62M40 53l8 8 13-15',
  strokeWidth: 7,
  cornerRadius: 26,
};
