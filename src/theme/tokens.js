// Every colour of the app, the registration page and the icons. See LOOK.md.

/** `ink` is for text; the tint is 10% and the border 26% of the hue. */
const tone = (hue, ink) => ({ hue, ink, tint: `${hue}1A`, border: `${hue}42` });

const fixed = {
  onAccent: '#0C0C14',
  destroy: '#C81E1E',
  onDestroy: '#FFFFFF',
  codeInk: '#000000',
  codePaper: '#FFFFFF',
  scrim: '#000000A6',
};

export const palettes = {
  light: {
    ...fixed,
    page: '#F3F3F8',
    surface: '#FFFFFF',
    raised: '#F8F8FC',
    pressed: '#E9E9F0',
    hairline: '#0C0C1417',
    outline: '#868694',
    text: '#0C0C14',
    muted: '#585866',
    accent: tone('#EA6C0A', '#B43C0B'),
    danger: tone('#DC2626', '#B91C1C'),
    success: tone('#16A34A', '#166534'),
    warning: tone('#D97706', '#92400E'),
    info: tone('#3B82F6', '#1D4ED8'),
    neutral: tone('#71717F', '#4A4A57'),
  },
  dark: {
    ...fixed,
    page: '#09090E',
    surface: '#13131B',
    raised: '#191921',
    pressed: '#24242E',
    hairline: '#F2F2F71A',
    outline: '#6A6A78',
    text: '#F2F2F7',
    muted: '#A2A2B0',
    accent: tone('#F97316', '#FB8A3C'),
    danger: tone('#EF4444', '#F87171'),
    success: tone('#22C55E', '#4ADE80'),
    warning: tone('#FBBF24', '#FBBF24'),
    info: tone('#60A5FA', '#7DB5FB'),
    neutral: tone('#A2A2B0', '#C2C2CD'),
  },
};

export const radius = { input: 12, button: 14, card: 20, dialog: 26, pill: 999 };

export const size = { target: 44, input: 50, button: 54, gutter: 16, column: 680, sidebar: 340 };

export const typeScale = {
  display: { fontFamily: 'Sora-Bold', fontSize: 28, lineHeight: 36 },
  title: { fontFamily: 'Sora-Bold', fontSize: 20, lineHeight: 28 },
  heading: { fontFamily: 'Sora-SemiBold', fontSize: 16, lineHeight: 24 },
  strong: { fontFamily: 'DMSans-SemiBold', fontSize: 16, lineHeight: 22 },
  body: { fontFamily: 'DMSans-Regular', fontSize: 16, lineHeight: 22 },
  label: { fontFamily: 'DMSans-SemiBold', fontSize: 14, lineHeight: 20 },
  small: { fontFamily: 'DMSans-Regular', fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: 'DMSans-SemiBold', fontSize: 12, lineHeight: 16 },
};
