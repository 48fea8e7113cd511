import { screen } from 'expo-router/testing-library';

import { AppText } from '@/core/components/app-text';
import { CountdownChip } from '@/features/arrivals/presentation/components/countdown-chip';

function isInsideChip(element) {
  return (
    element !== null &&
    (element.type === CountdownChip || isInsideChip(element.parent))
  );
}

/**
 * Counts the texts whose component rendered during `action`, inside and outside
 * countdown chips. A render gives each element that it creates new props.
 */
export async function countTextRenders(action: () => Promise<unknown>) {
  const findTexts = () => screen.UNSAFE_getAllByType(AppText);
  const previousProps = new Set(findTexts().map(({ props }) => props));
  await action();
  const texts = findTexts().filter(({ props }) => !previousProps.has(props));
  const chipTextCount = texts.filter(isInsideChip).length;
  return { chipTextCount, otherTextCount: texts.length - chipTextCount };
}
