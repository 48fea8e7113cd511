import { router } from 'expo-router';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import Copy from 'lucide-react-native/icons/copy';
import { type ReactNode, useState } from 'react';

import { ButtonRow } from '@/core/components/button-row';
import { ConfirmDialog } from '@/core/components/confirm-dialog';
import { useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';

import type { Journey, JourneyLeg } from '../../../domain/models';
import { reverseLegs } from '../../../domain/reverse';
import { journeyHrefs } from '../../journey-hrefs';
import { detailMessages } from './_i18n';

/** Duplicate and Reverse, which start a new journey from this one. */
export function CopyActions({
  journey,
}: {
  readonly journey: Journey;
}): ReactNode {
  const t = useMessages(detailMessages);
  const catalog = useCatalog();
  const [oneWayLeg, setOneWayLeg] = useState<JourneyLeg | null>(null);

  function openReverse(): void {
    reverseLegs(catalog, journey.legs).match(
      () => router.navigate(journeyHrefs.edit(journey.id, 'reverse')),
      setOneWayLeg
    );
  }

  return (
    <>
      <ButtonRow
        actions={[
          {
            label: t.duplicate,
            glyph: Copy,
            onPress: () =>
              router.navigate(journeyHrefs.edit(journey.id, 'duplicate')),
          },
          { label: t.reverse, glyph: ArrowUpDown, onPress: openReverse },
        ]}
      />
      {oneWayLeg && (
        <ConfirmDialog
          title={t.noReturnTitle}
          message={t.noReturnMessage(oneWayLeg.routeNumber)}
          action={{
            label: t.createJourney,
            variant: 'filled',
            onPress: () => router.navigate(hrefs.newJourney),
          }}
          onDismiss={() => setOneWayLeg(null)}
        />
      )}
    </>
  );
}
