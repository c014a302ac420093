// Every colour of the app, the registration page and the icons. See LOOK.md.

function mix(hue, surface, share) {
  const channel = (color, at) => parseInt(color.slice(at, at + 2), 16);
  const mixed = [1, 3, 5].map((at) =>
    Math.round(channel(hue, at) * share + channel(surface, at) * (1 - share)),
  );
  return `#${mixed.map((value) => value.toString(16).padStart(2, '0')).join('')}`;
}

/** Each tone is `[hue, ink for text]`. Its tint is opaque, so it looks the same on any ground. */
function tonesOn(surface, tones) {
  const tone = ([hue, ink]) => ({
    hue,
    ink,
    tint: mix(hue, surface, 0.1),
    border: mix(hue, surface, 0.26),
  });
  return {
    surface,
    ...Object.fromEntries(Object.entries(tones).map(([name, pair]) => [name, tone(pair)])),
  };
}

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
    raised: '#F8F8FC',
    pressed: '#E9E9F0',
    hairline: '#0C0C1417',
    outline: '#868694',
    text: '#0C0C14',
    muted: '#585866',
    ...tonesOn('#FFFFFF', {
      accent: ['#EA6C0A', '#C2410C'],
      danger: ['#DC2626', '#B91C1C'],
      success: ['#16A34A', '#166534'],
      warning: ['#D97706', '#92400E'],
      info: ['#3B82F6', '#1D4ED8'],
      neutral: ['#71717F', '#4A4A57'],
    }),
  },
  dark: {
    ...fixed,
    page: '#09090E',
    raised: '#191921',
    pressed: '#24242E',
    hairline: '#F2F2F71A',
    outline: '#6A6A78',
    text: '#F2F2F7',
    muted: '#A2A2B0',
    ...tonesOn('#13131B', {
      accent: ['#F97316', '#FB8A3C'],
      danger: ['#EF4444', '#F87171'],
      success: ['#22C55E', '#4ADE80'],
      warning: ['#FBBF24', '#FBBF24'],
      info: ['#60A5FA', '#7DB5FB'],
      neutral: ['#A2A2B0', '#C2C2CD'],
    }),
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
