import CloudDownload from 'lucide-react-native/icons/cloud-download';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Banner } from '@/core/components/banner';
import { commonMessages } from '@/core/i18n/common-messages';
import { useLanguage, useMessages } from '@/core/i18n/use-messages';
import { spacing } from '@/core/theme/tokens';

import { getFeedId } from '../../domain/identifiers';
import { OPERATOR_IDS } from '../../domain/models';
import { useCatalogStore } from '../catalog-context';
import { formatOperators } from '../catalog-labels';
import { catalogMessages } from '../i18n';

/** Names the operators that the catalog lacks, if there are any. */
export function MissingOperatorsBanner(): ReactNode {
  const { missingFeedIds, refreshStatus, retryRefresh } = useCatalogStore(
    (state) => state
  );
  const language = useLanguage();
  const t = useMessages(catalogMessages);
  const common = useMessages(commonMessages);
  if (missingFeedIds.length === 0) return null;

  const operatorIds = OPERATOR_IDS.filter((operatorId) =>
    missingFeedIds.includes(getFeedId(operatorId))
  );
  const retryAction = { label: common.retry, onPress: retryRefresh };
  return (
    <View style={{ marginBottom: spacing.md }}>
      <Banner
        glyph={CloudDownload}
        title={refreshStatus === 'refreshing' ? t.downloading : t.incomplete}
        message={t.missingOperators(formatOperators(operatorIds, language))}
        actions={refreshStatus === 'failed' ? [retryAction] : []}
      />
    </View>
  );
}
