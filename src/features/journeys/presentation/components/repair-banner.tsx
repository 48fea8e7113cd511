import Wrench from 'lucide-react-native/icons/wrench';
import type { ReactNode } from 'react';

import { Banner } from '@/core/components/banner';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';

import type { JourneyLeg } from '../../domain/models';
import { journeyMessages } from '../i18n';
import { describeBrokenLeg } from '../journey-labels';

export function RepairBanner({
  brokenLeg,
}: {
  readonly brokenLeg: JourneyLeg;
}): ReactNode {
  const t = useMessages(journeyMessages);
  const language = useLanguage();
  return (
    <Banner
      tone="warning"
      glyph={Wrench}
      title={t.needsRepair}
      message={describeBrokenLeg(brokenLeg, language)}
    />
  );
}
