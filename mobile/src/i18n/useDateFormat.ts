import type { Language } from '@engawa/core';
import { format } from 'date-fns/format';
import { isThisYear } from 'date-fns/isThisYear';
import { isToday } from 'date-fns/isToday';
import { isYesterday } from 'date-fns/isYesterday';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';
import { parseISO } from 'date-fns/parseISO';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from './useLanguage';

const PATTERNS = {
  time: { en: 'HH:mm', ja: 'H:mm' },
  weekday: { en: 'EEE', ja: 'E' },
  dayOfMonth: { en: 'd', ja: 'd' },
  // A no-break space, because this one often ends a line.
  shortDate: { en: 'd\u00A0MMM', ja: 'M/d' },
  shortDateWithYear: { en: 'd MMM yyyy', ja: 'yyyy/M/d' },
  date: { en: 'd MMMM', ja: 'M月d日' },
  dateWithYear: { en: 'd MMMM yyyy', ja: 'yyyy年M月d日' },
  dateWithWeekday: { en: 'EEE, d MMMM', ja: 'M月d日(E)' },
  dateTime: { en: 'EEE d MMM, HH:mm', ja: 'M月d日(E) H:mm' },
  month: { en: 'MMM yyyy', ja: 'yyyy年M月' },
} satisfies Record<string, Record<Language, string>>;
type DatePattern = keyof typeof PATTERNS;

const LOCALES = { en: enUS, ja };

/** Epoch milliseconds, shown in the device's time zone, or a `YYYY-MM-DD` date, shown as it is. */
type DateValue = number | string;

interface DateFormat {
  formatAs: (value: DateValue, pattern: DatePattern) => string;
  /** "Today", "Yesterday", `pattern` within this year, and the date with its year otherwise. */
  formatRelativeDay: (value: DateValue, pattern?: DatePattern) => string;
}

function convertToDate(value: DateValue): Date {
  // parseISO reads a date without a time as local midnight, so the day never shifts.
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

export function useDateFormat(): DateFormat {
  const { t } = useTranslation();
  const language = useLanguage();
  return useMemo(() => {
    function formatAs(value: DateValue, pattern: DatePattern): string {
      return format(convertToDate(value), PATTERNS[pattern][language], { locale: LOCALES[language] });
    }
    function formatRelativeDay(value: DateValue, pattern: DatePattern = 'date'): string {
      const date = convertToDate(value);
      if (isToday(date)) return t('catalog.today');
      if (isYesterday(date)) return t('catalog.yesterday');
      return formatAs(value, isThisYear(date) ? pattern : 'dateWithYear');
    }
    return { formatAs, formatRelativeDay };
  }, [language, t]);
}
