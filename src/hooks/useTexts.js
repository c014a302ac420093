import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { errorText } from '@/i18n/errorText';
import { formatDate } from '@/i18n/formats';

/** Words, error messages and dates in the current language. */
export function useTexts() {
  const { t, i18n } = useTranslation();
  const { language } = i18n;
  return useMemo(
    () => ({
      t,
      language,
      explain: (code, details) => errorText(t, code, details),
      day: (date, style) => formatDate(date, language, style),
    }),
    [t, language],
  );
}
