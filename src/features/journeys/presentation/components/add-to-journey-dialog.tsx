import { type Href, router } from 'expo-router';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import MapPin from 'lucide-react-native/icons/map-pin';
import type { Result } from 'neverthrow';
import { type ReactNode, useState } from 'react';

import { Dialog } from '@/core/components/dialog';
import { commonMessages } from '@/core/i18n/common-messages';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import type { StopVisit } from '@/features/catalog/domain/models';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';
import { getStopName } from '@/features/catalog/presentation/catalog-labels';

import {
  alightAtVisit,
  boardAtVisit,
  type DraftError,
  extendDraft,
  type JourneyDraft,
} from '../../domain/draft';
import { draftMessages } from '../i18n';
import { journeyHrefs } from '../journey-hrefs';
import { useDraftStore } from '../journeys-context';
import { ErrorLine } from './note-line';

interface AddToJourneyDialogProps {
  readonly visit: StopVisit;
  readonly onDismiss: () => void;
}

/** Adds a stop of Route Detail to the draft as its board, transfer or alight stop. */
export function AddToJourneyDialog({
  visit,
  onDismiss,
}: AddToJourneyDialogProps): ReactNode {
  const t = useMessages(draftMessages);
  const common = useMessages(commonMessages);
  const language = useLanguage();
  const catalog = useCatalog();
  const { draft, setDraft } = useDraftStore((state) => state);
  const [error, setError] = useState<DraftError | null>(null);
  const isBoarded = draft.boardVisit?.routeId === visit.routeId;

  function applyChange(
    result: Result<JourneyDraft, DraftError>,
    nextHref?: Href
  ): void {
    if (result.isErr()) return setError(result.error);
    void setDraft(result.value);
    onDismiss();
    if (nextHref) router.navigate(nextHref);
  }

  const endLeg = () => alightAtVisit(catalog, draft, visit);
  return (
    <Dialog
      message={getStopName(catalog.getStop(visit.stopId), language)}
      title={t.addToJourney}
      placement="bottom"
      actions={[
        {
          label: t.board,
          glyph: CircleDot,
          variant: isBoarded ? 'tinted' : 'filled',
          onPress: () => applyChange(boardAtVisit(catalog, draft, visit)),
        },
        {
          label: t.transfer,
          glyph: ArrowLeftRight,
          onPress: () =>
            applyChange(endLeg().andThen(extendDraft), hrefs.newJourney),
        },
        {
          label: t.alight,
          glyph: MapPin,
          variant: isBoarded ? 'filled' : 'tinted',
          onPress: () => applyChange(endLeg(), journeyHrefs.draftStep('name')),
        },
        { label: common.cancel, variant: 'plain', onPress: onDismiss },
      ]}
      onDismiss={onDismiss}
    >
      {error && <ErrorLine text={t.errors[error]} />}
    </Dialog>
  );
}
