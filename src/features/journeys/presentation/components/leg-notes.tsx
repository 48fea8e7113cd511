import type { ReactNode } from 'react';

import { AppText } from '@/core/components/app-text';

import type { LegNoteTexts } from '../use-leg-notes';
import { WarningLine } from './note-line';

export function LegNotes({ warning, status }: LegNoteTexts): ReactNode {
  return (
    <>
      {warning !== null && <WarningLine text={warning} />}
      {status !== null && <AppText variant="secondary">{status}</AppText>}
    </>
  );
}
