import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';

import { Banner } from '@/core/components/banner';
import { commonMessages } from '@/core/i18n/common-messages';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';

import type { JourneyLeg } from '../../../domain/models';
import { getTransfer } from '../../../domain/transfer';
import { builderMessages } from './_i18n';

interface FarTransferBannerProps {
  readonly legs: readonly JourneyLeg[];
  /** The leg that the walk leads to. */
  readonly legIndex: number;
}

export function FarTransferBanner({
  legs,
  legIndex,
}: FarTransferBannerProps): ReactNode {
  const t = useMessages(builderMessages);
  const common = useMessages(commonMessages);
  const language = useLanguage();
  const fromLeg = legs[legIndex - 1];
  const toLeg = legs[legIndex];
  if (!fromLeg || !toLeg) return null;
  const { walkMeters, bufferMinutes } = getTransfer(fromLeg, toLeg);
  return (
    <Banner
      tone="warning"
      glyph={TriangleAlert}
      title={t.farTransferTitle(common.distance(walkMeters))}
      message={t.farTransferMessage(
        fromLeg.alightStop.name[language],
        toLeg.boardStop.name[language],
        Math.round(bufferMinutes)
      )}
    />
  );
}
