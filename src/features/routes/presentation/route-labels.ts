import { commonMessages } from '@/core/i18n/common-messages';
import type { Language } from '@/core/i18n/language';
import {
  REGULAR_SERVICE_TYPE,
  type Route,
} from '@/features/catalog/domain/models';
import { catalogMessages } from '@/features/catalog/presentation/i18n';

import { scheduleMessages, serviceMessages } from './i18n';

const SUNDAY = 0;

/** Returns a label such as "Regular · Circular · Kowloon". */
export function describeService(route: Route, language: Language): string {
  const t = serviceMessages[language];
  const parts = [
    route.serviceType === REGULAR_SERVICE_TYPE ? t.regular : t.special,
  ];
  if (route.isCircular) parts.push(t.circular);
  if (route.region) parts.push(catalogMessages[language].regions[route.region]);
  return parts.join(' · ');
}

/** @param weekdays - Monday first, with 0 for Sunday and public holidays. */
export function describeWeekdays(
  weekdays: readonly number[],
  language: Language
): string {
  const t = scheduleMessages[language];
  if (weekdays.length === 7) return t.daily;

  const names = weekdays.map(
    (weekday) => commonMessages[language].weekdays[weekday] ?? ''
  );
  const [firstWeekday = SUNDAY] = weekdays;
  const isRange =
    weekdays.length > 2 &&
    weekdays.every((weekday, index) => weekday === (firstWeekday + index) % 7);
  const days = isRange
    ? t.dayRange(names[0] ?? '', names.at(-1) ?? '')
    : names.join(catalogMessages[language].listSeparator);
  return weekdays.includes(SUNDAY) ? t.withHolidays(days) : days;
}
