import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';

import { navigateBack } from '../navigation/navigate-back';
import { BottomInset, Screen, SCREEN_CONTENT_STYLE } from './screen';
import { ScreenHeader } from './screen-header';

interface ScrollScreenProps {
  readonly title: string;
  readonly children: ReactNode;
}

/** A screen above the tabs, with a back button and scrolling content. */
export function ScrollScreen({
  title,
  children,
}: ScrollScreenProps): ReactNode {
  return (
    <Screen>
      <ScreenHeader title={title} onBack={navigateBack} />
      <ScrollView contentContainerStyle={SCREEN_CONTENT_STYLE}>
        {children}
        <BottomInset />
      </ScrollView>
    </Screen>
  );
}
