import type { ReactNode } from 'react';

import { useDataDates } from '@/features/catalog/presentation/use-data-dates';
import { AboutScreen } from '@/features/settings/presentation/screens/about-screen';

export default function AboutRoute(): ReactNode {
  return <AboutScreen dataDates={useDataDates()} />;
}
