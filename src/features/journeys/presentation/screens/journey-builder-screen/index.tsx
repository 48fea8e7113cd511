import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useMessages } from '@/core/i18n/use-messages';
import { hrefs } from '@/core/navigation/hrefs';
import { navigateBack } from '@/core/navigation/navigate-back';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';

import {
  createDraft,
  type JourneyDraft,
  removeLeg,
} from '../../../domain/draft';
import { truncateName } from '../../../domain/journey-name';
import type { Journey } from '../../../domain/models';
import { findBrokenLegIndex } from '../../../domain/rematch';
import { reverseLegs } from '../../../domain/reverse';
import { JourneyNotFound } from '../../components/journey-not-found';
import { draftMessages } from '../../i18n';
import { useDraftStore, useJourney } from '../../journeys-context';
import { builderMessages } from './_i18n';
import { type BuilderStart, JourneyBuilder } from './_journey-builder';
import {
  type BuilderStep,
  createAlightStep,
  LEGS_STEP,
  NAME_STEP,
} from './_steps';

function returnToHome(): void {
  router.dismissTo(hrefs.home);
}

/** A step that the draft is not ready for falls back to the main step. */
function getRequestedStep(
  { legs, boardVisit }: JourneyDraft,
  stepName: string | undefined
): BuilderStep {
  if (stepName === 'name' && legs.length > 0) return NAME_STEP;
  if (stepName !== 'alight' || !boardVisit) return LEGS_STEP;
  const { routeId, stopIndex } = boardVisit;
  return { kind: 'alight', routeId, boardStopIndex: stopIndex, isFinal: true };
}

/** The builder for the draft that Route Detail also adds to. */
export function NewJourneyScreen({
  stepName,
}: {
  readonly stepName: string | undefined;
}): ReactNode {
  const t = useMessages(draftMessages);
  const { draft, setDraft, clear } = useDraftStore((state) => state);
  return (
    <JourneyBuilder
      createStart={() => ({
        title: t.newJourney,
        draft,
        unchangedDraft: createDraft({ id: draft.id }),
        step: getRequestedStep(draft, stepName),
      })}
      sharedDraft={{ setDraft, clear }}
      onSaved={returnToHome}
    />
  );
}

interface EditJourneyScreenProps {
  readonly journeyId: string;
  /** `duplicate` and `reverse` save a new journey; any other value edits. */
  readonly mode: string | undefined;
}

/** The builder for a saved journey. It leaves the shared draft as it is. */
export function EditJourneyScreen({
  journeyId,
  mode,
}: EditJourneyScreenProps): ReactNode {
  const t = useMessages(builderMessages);
  const catalog = useCatalog();
  const createJourneyId = useDraftStore((state) => state.createJourneyId);
  const journey = useJourney(journeyId);
  if (!journey) return <JourneyNotFound />;

  function createStart({ id, name, legs }: Journey): BuilderStart {
    if (mode === 'duplicate') {
      const lastLeg = legs.at(-1);
      return {
        title: t.duplicateTitle,
        draft: createDraft({ id: createJourneyId(), name, legs }),
        step: lastLeg ? createAlightStep(lastLeg) : LEGS_STEP,
      };
    }
    if (mode === 'reverse') {
      return {
        title: t.reverseTitle,
        draft: createDraft({
          id: createJourneyId(),
          name: truncateName(name, t.returnSuffix),
          legs: reverseLegs(catalog, legs).unwrapOr([]),
        }),
        step: LEGS_STEP,
      };
    }
    const draft = createDraft({ id, name, legs });
    const removedLeg = legs[findBrokenLegIndex(catalog, legs) ?? -1];
    return {
      title: t.editTitle,
      draft: removedLeg ? removeLeg(draft, removedLeg.index) : draft,
      step: LEGS_STEP,
      removedLeg,
    };
  }

  const isCopy = mode === 'duplicate' || mode === 'reverse';
  return (
    <JourneyBuilder
      createStart={() => createStart(journey)}
      onSaved={isCopy ? returnToHome : navigateBack}
    />
  );
}
