import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppText } from '@/core/components/app-text';
import { Dialog } from '@/core/components/dialog';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { createStyles, useTheme } from '@/core/theme/theme';
import { radius, spacing } from '@/core/theme/tokens';
import { formatMinuteOfDay } from '@/core/time/hong-kong-time';
import type { Route } from '@/features/catalog/domain/models';
import {
  type DaySchedule,
  getSchedule,
  type ScheduleBand,
} from '@/features/catalog/domain/schedule';
import { useCatalog } from '@/features/catalog/presentation/catalog-context';

import { listEndToEndRouteIds } from '../../../domain/list-end-to-end-route-ids';
import { summarizeBands } from '../../../domain/summarize-bands';
import { routeDetailMessages, scheduleMessages } from '../../i18n';
import { describeWeekdays } from '../../route-labels';

function BandRow({ band }: { readonly band: ScheduleBand }): ReactNode {
  const t = useMessages(scheduleMessages);
  const { headway } = useMessages(routeDetailMessages);
  const { colors } = useTheme();
  const styles = useStyles();
  const { startMinute, endMinute, headwayMinutes, maxHeadwayMinutes } = band;
  const isSingle = startMinute === endMinute;
  const minutes = isSingle ? [startMinute] : [startMinute, endMinute];
  const noHeadwayText = isSingle ? t.oneDeparture : t.irregular;
  return (
    <View accessible style={styles.band}>
      <AppText variant="secondary" color={colors.text} isNumeric>
        {minutes.map(formatMinuteOfDay).join(' – ')}
      </AppText>
      <AppText variant="secondary" style={styles.wrapping}>
        {headwayMinutes === null
          ? noHeadwayText
          : headway(headwayMinutes, maxHeadwayMinutes)}
      </AppText>
    </View>
  );
}

function DaySection({ day }: { readonly day: DaySchedule }): ReactNode {
  const t = useMessages(scheduleMessages);
  const language = useLanguage();
  const styles = useStyles();
  const limits = [
    { label: t.firstBus, minute: day.firstMinute },
    { label: t.lastBus, minute: day.lastMinute },
  ];
  return (
    <View style={styles.day}>
      <AppText role="heading" variant="rowTitle">
        {describeWeekdays(day.weekdays, language)}
      </AppText>
      <View style={styles.limits}>
        {limits.map(({ label, minute }) => (
          <View key={label} accessible style={styles.limit}>
            <AppText variant="secondary">{label}</AppText>
            <AppText variant="cardTitle" isNumeric>
              {formatMinuteOfDay(minute)}
            </AppText>
          </View>
        ))}
      </View>
      {summarizeBands(day.bands).map((band, index) => (
        <BandRow key={index} band={band} />
      ))}
    </View>
  );
}

interface ScheduleDialogProps {
  readonly route: Route;
  readonly onDismiss: () => void;
}

export function ScheduleDialog({
  route,
  onDismiss,
}: ScheduleDialogProps): ReactNode {
  const t = useMessages(scheduleMessages);
  const { schedule } = useMessages(routeDetailMessages);
  const language = useLanguage();
  const catalog = useCatalog();
  const days = getSchedule(catalog, listEndToEndRouteIds(catalog, route));
  return (
    <Dialog
      title={`${route.number} · ${schedule}`}
      message={
        days.length > 0
          ? t.departuresFrom(route.originName[language])
          : t.noTimetable
      }
      placement="bottom"
      onDismiss={onDismiss}
    >
      {days.map((day) => (
        <DaySection key={day.weekdays.join()} day={day} />
      ))}
    </Dialog>
  );
}

const useStyles = createStyles(({ colors }) => ({
  day: { gap: spacing.sm, paddingTop: spacing.md },
  limits: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  limit: {
    flexGrow: 1,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.control,
    backgroundColor: colors.background,
  },
  band: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
  wrapping: { flexShrink: 1 },
}));
