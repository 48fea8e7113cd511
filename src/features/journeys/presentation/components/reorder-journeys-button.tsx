import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import ArrowUpDown from 'lucide-react-native/icons/arrow-up-down';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Button } from '@/core/components/button';
import { Dialog } from '@/core/components/dialog';
import { IconButton } from '@/core/components/icon-button';
import { useCore } from '@/core/core-context';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { createStyles } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';

import { journeyMessages } from '../i18n';
import { useJourneysStore } from '../journeys-context';

/** Opens the dialog that moves journeys. Renders nothing for fewer than two. */
export function ReorderJourneysButton(): ReactNode {
  const t = useMessages(journeyMessages);
  const common = useMessages(commonMessages);
  const styles = useStyles();
  const { haptics } = useCore();
  const journeys = useJourneysStore((state) => state.journeys);
  const moveJourney = useJourneysStore((state) => state.moveJourney);
  const [isOpen, setIsOpen] = useState(false);
  const closeDialog = (): void => setIsOpen(false);
  if (journeys.length < 2) return null;

  async function applyMove(journeyId: string, offset: -1 | 1): Promise<void> {
    void haptics.playSelection();
    // The dialog would cover the notice of a failed write.
    if ((await moveJourney(journeyId, offset)).isErr()) closeDialog();
  }

  return (
    <>
      <Button
        isCompact
        variant="plain"
        glyph={ArrowUpDown}
        label={t.reorder}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={t.reorder}
          placement="bottom"
          actions={[
            { label: common.done, variant: 'filled', onPress: closeDialog },
          ]}
          onDismiss={closeDialog}
        >
          {journeys.map(({ id, name }, index) => (
            <View key={id} style={styles.row}>
              <AppText variant="rowTitle" style={styles.name}>
                {name}
              </AppText>
              <IconButton
                variant="track"
                glyph={ArrowUp}
                label={t.moveUp(name)}
                isDisabled={index === 0}
                onPress={() => applyMove(id, -1)}
              />
              <IconButton
                variant="track"
                glyph={ArrowDown}
                label={t.moveDown(name)}
                isDisabled={index === journeys.length - 1}
                onPress={() => applyMove(id, 1)}
              />
            </View>
          ))}
        </Dialog>
      )}
    </>
  );
}

const useStyles = createStyles(({ colors }) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  name: { flex: 1, minWidth: 0 },
}));
