import Constants from 'expo-constants';
import { openURL } from 'expo-linking';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppLogo } from '@/core/components/app-logo';
import { AppText } from '@/core/components/app-text';
import { Card, Divider } from '@/core/components/card';
import { Icon } from '@/core/components/icon';
import { ListRow } from '@/core/components/list-row';
import { ScrollScreen } from '@/core/components/scroll-screen';
import { SectionTitle } from '@/core/components/section-title';
import { commonMessages } from '@/core/i18n/common-messages';
import { useMessages } from '@/core/i18n/use-messages';
import { useTheme } from '@/core/theme/theme';
import { spacing } from '@/core/theme/tokens';
import { getHongKongDate } from '@/core/time/hong-kong-time';

import { aboutMessages } from './_i18n';
import { LICENCES } from './_licences';

interface AboutScreenProps {
  /** The ISO time of each operator's routes and stops, if the phone has them. */
  readonly dataDates: readonly {
    readonly operatorName: string;
    readonly fetchedAt: string | undefined;
  }[];
}

export function AboutScreen({ dataDates }: AboutScreenProps): ReactNode {
  const t = useMessages(aboutMessages);
  const common = useMessages(commonMessages);
  const { colors } = useTheme();
  const version = Constants.expoConfig?.version;
  return (
    <ScrollScreen title={t.title}>
      <View style={styles.identity}>
        <AppLogo size={72} />
        <AppText variant="cardTitle">{common.appName}</AppText>
        {version !== undefined && (
          <AppText variant="secondary">{t.version(version)}</AppText>
        )}
      </View>

      <SectionTitle title={t.dataDates} />
      <Card isPadded style={styles.card}>
        {dataDates.map(({ operatorName, fetchedAt }) => (
          <View key={operatorName} accessible style={styles.dateRow}>
            <AppText>{operatorName}</AppText>
            <AppText color={colors.secondaryText} isNumeric>
              {fetchedAt ? getHongKongDate(Date.parse(fetchedAt)) : t.noData}
            </AppText>
          </View>
        ))}
      </Card>

      <SectionTitle title={t.privacyTitle} />
      <Card isPadded style={styles.card}>
        <AppText variant="secondary">{t.privacy}</AppText>
      </Card>

      <SectionTitle title={t.sourcesTitle} />
      <Card isPadded style={styles.card}>
        <AppText variant="secondary">{t.sources}</AppText>
        <AppText variant="secondary">{t.mapCredit}</AppText>
      </Card>

      <SectionTitle title={t.licencesTitle} />
      <Card>
        {LICENCES.map(({ name, url, works }, index) => (
          <Fragment key={name}>
            {index > 0 && <Divider />}
            <ListRow
              role="link"
              title={name}
              detail={works}
              onPress={() => openURL(url)}
              trailing={
                <Icon glyph={ExternalLink} size={18} color={colors.accent} />
              }
            />
          </Fragment>
        ))}
      </Card>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, padding: spacing.md },
  card: { gap: spacing.md, marginBottom: spacing.sm },
  dateRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
  },
});
