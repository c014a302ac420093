/** Hallroll's mark, a ticked list under a roof, as strokes in a 100 by 100 box. */
export const MARK = {
  path: 'M21 39 50 22l29 17M27 54l5 5 9-10M54 55h19M27 73l5 5 9-10M54 74h19',
  strokeWidth: 7,
  cornerRadius: 26,
};
