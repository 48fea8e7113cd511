import type { Language } from '@/core/i18n/language';
import { catalogMessages } from '@/features/catalog/presentation/i18n';

import type { LegStop } from '../../../domain/leg-path';

export function getLegStopName({ name }: LegStop, language: Language): string {
  return name?.[language] ?? catalogMessages[language].unknownStop;
}
