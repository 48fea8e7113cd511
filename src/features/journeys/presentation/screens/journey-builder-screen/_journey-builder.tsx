import type { Result } from 'neverthrow';
import { type ReactNode, useMemo, useState } from 'react';

import { useCore } from '@/core/core-context';
import { useMessages } from '@/core/i18n/use-messages';
import { navigateBack } from '@/core/navigation/navigate-back';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';

import {
  addLeg,
  changeAlightStop,
  getGap,
  hasDraftChanges,
  type JourneyDraft,
  setDestination,
  setGapStart,
  setOrigin,
} from '../../../domain/draft';
import type { JourneyLeg, PickedStop } from '../../../domain/models';
import { rematchLegs } from '../../../domain/rematch';
import { DiscardDialog } from '../../components/discard-dialog';
import { draftMessages } from '../../i18n';
import { useJourneysStore } from '../../journeys-context';
import type { SaveError } from '../../journeys-store';
import { builderMessages, stopPickerMessages } from './_i18n';
import { LegsStep } from './_legs-step';
import { NameStep } from './_name-step';
import { RouteStopsStep } from './_route-stops-step';
import {
  type AlightStep,
  type BuilderStep,
  getPreviousStep,
  LEGS_STEP,
  NAME_STEP,
  type StopTarget,
} from './_steps';
import { StopPickerStep } from './_stop-picker-step';
import { useLeaveGuard } from './_use-leave-guard';

/** What the builder opens with. Later changes to it are ignored. */
export interface BuilderStart {
  readonly title: string;
  readonly draft: JourneyDraft;
  /** Leaving asks first if the draft differs from this. Defaults to `draft`. */
  readonly unchangedDraft?: JourneyDraft;
  readonly step: BuilderStep;
  /** The leg that a repair has taken out of `draft`. */
  readonly removedLeg?: JourneyLeg;
}

interface JourneyBuilderProps {
  readonly createStart: () => BuilderStart;
  /** Stores each change, so that the rider can finish the draft later. */
  readonly sharedDraft?: {
    readonly setDraft: (draft: JourneyDraft) => unknown;
    readonly clear: () => unknown;
  };
  /** Leaves the screen after a save. */
  readonly onSaved: () => void;
}

export function JourneyBuilder({
  createStart,
  sharedDraft,
  onSaved,
}: JourneyBuilderProps): ReactNode {
  const t = useMessages(builderMessages);
  const { errors } = useMessages(draftMessages);
  const { alightTitle } = useMessages(stopPickerMessages);
  const { noticeStore } = useCore();
  const catalog = useCatalog();
  const saveJourney = useJourneysStore((state) => state.saveJourney);
  const [start] = useState(createStart);
  const [step, setStep] = useState(start.step);
  const [editedDraft, setEditedDraft] = useState(start.draft);
  const [isConfirmingLeave, setIsConfirmingLeave] = useState(false);
  const draft = useMemo(
    () => ({ ...editedDraft, legs: rematchLegs(catalog, editedDraft.legs) }),
    [catalog, editedDraft]
  );

  const previousStep = getPreviousStep(step);
  const isGuarded =
    previousStep !== null ||
    hasDraftChanges(editedDraft, start.unchangedDraft ?? start.draft);
  const liftGuard = useLeaveGuard(isGuarded, goBack);

  function goBack(): void {
    if (previousStep) setStep(previousStep);
    else if (isGuarded) setIsConfirmingLeave(true);
    else navigateBack();
  }

  function leaveBuilder(): void {
    setIsConfirmingLeave(false);
    liftGuard();
    navigateBack();
  }

  function changeDraft(changedDraft: JourneyDraft): void {
    setEditedDraft(changedDraft);
    sharedDraft?.setDraft(changedDraft);
  }

  function pickStop(target: StopTarget, stop: PickedStop): void {
    if (target === 'gapStart') changeDraft(setGapStart(draft, stop));
    else if (target === 'origin') changeDraft(setOrigin(catalog, draft, stop));
    else changeDraft(setDestination(catalog, draft, stop));
    setStep(LEGS_STEP);
  }

  function pickAlightStop(
    { leg, isFinal, routeId, boardStopIndex }: AlightStep,
    alightStopIndex: number
  ): void {
    const result = leg
      ? changeAlightStop(catalog, draft, { leg, alightStopIndex })
      : addLeg(catalog, draft, { routeId, boardStopIndex, alightStopIndex });
    result.match(changeDraft, (error) =>
      noticeStore.getState().showNotice({ tone: 'error', text: errors[error] })
    );
    setStep(result.isOk() && isFinal ? NAME_STEP : LEGS_STEP);
  }

  async function saveDraft(name: string): Promise<Result<string, SaveError>> {
    const result = await saveJourney({ id: draft.id, name, legs: draft.legs });
    return result.andTee((savedName) => {
      noticeStore
        .getState()
        .showNotice({ tone: 'info', text: t.saved(savedName) });
      sharedDraft?.clear();
      liftGuard();
      onSaved();
    });
  }

  switch (step.kind) {
    case 'stop':
      return (
        <StopPickerStep
          target={step.target}
          source={step.source}
          center={
            step.target === 'gapStart' ? (getGap(draft)?.from ?? null) : null
          }
          onChangeSource={(source) => setStep({ ...step, source })}
          onPick={(stop) => pickStop(step.target, stop)}
          onBack={goBack}
        />
      );
    case 'alight':
      return (
        <RouteStopsStep
          title={alightTitle}
          routeId={step.routeId}
          boardStopIndex={step.boardStopIndex}
          selectedStopIndex={step.leg?.alightStopIndex}
          onPick={(_stop, stopIndex) => pickAlightStop(step, stopIndex)}
          onBack={goBack}
        />
      );
    case 'name':
      return (
        <NameStep
          draft={draft}
          onChangeName={(name) => changeDraft({ ...draft, name })}
          onSave={saveDraft}
          onBack={goBack}
        />
      );
    case 'legs':
      return (
        <>
          <LegsStep
            title={start.title}
            draft={draft}
            removedLeg={
              draft.legs.length === start.draft.legs.length
                ? start.removedLeg
                : undefined
            }
            onChange={changeDraft}
            onOpenStep={setStep}
            onBack={goBack}
          />
          {isConfirmingLeave && (
            <DiscardDialog
              onDiscard={() => {
                sharedDraft?.clear();
                leaveBuilder();
              }}
              onFinishLater={sharedDraft && leaveBuilder}
              onDismiss={() => setIsConfirmingLeave(false)}
            />
          )}
        </>
      );
  }
}
