import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { CARD_GAP, MIN_TOUCH_SIZE } from '../../constants/layout';
import { OPEN_FOOD_FACTS_WEBSITE } from '../../constants/lookup';
import { useOnlineSearch } from '../../hooks/useOnlineSearch';
import { useOpenFood } from '../../hooks/useOpenFood';
import { useOpenFoodEditor } from '../../hooks/useOpenFoodEditor';
import { useOpenUrl } from '../../hooks/useOpenUrl';
import { useProductSelection } from '../../hooks/useProductSelection';
import type { FoodDestination } from '../../navigation/routes';
import { Button } from '../ui/Button';
import { Caption } from '../ui/Caption';
import { ListRow } from '../ui/ListRow';
import { RowGroup } from '../ui/RowGroup';
import { SectionLabel } from '../ui/SectionLabel';
import { SkeletonRow } from '../ui/SkeletonRow';
import { Touchable } from '../ui/Touchable';
import { OnlineResultRow } from './OnlineResultRow';
import { OnlineSearchFailure } from './OnlineSearchFailure';

interface OnlineResultsProps {
  query: string;
  destination: FoodDestination;
}

export function OnlineResults({ query, destination }: OnlineResultsProps): ReactNode {
  const { t } = useTranslation();
  const openFood = useOpenFood();
  const openFoodEditor = useOpenFoodEditor();
  const openUrl = useOpenUrl();
  const { hits, status, loadNextPage } = useOnlineSearch(query);
  const { pendingBarcode, selectProduct } = useProductSelection(destination);

  return (
    <View style={styles.section}>
      <SectionLabel title={t('lookup.online.title')} />
      {hits.length > 0 && (
        <RowGroup>
          {hits.map((hit) => (
            <OnlineResultRow
              key={hit.barcode}
              hit={hit}
              isLoading={hit.barcode === pendingBarcode}
              onOpen={() => selectProduct(hit, (food) => openFood(food, destination))}
              onUseAsTemplate={() => selectProduct(hit, (food) => openFoodEditor('template', food))}
            />
          ))}
        </RowGroup>
      )}
      {status === 'loading' && (
        <View accessible role="progressbar" aria-label={t('common.loading')}>
          <RowGroup>
            <SkeletonRow />
            <SkeletonRow />
            <SkeletonRow />
          </RowGroup>
        </View>
      )}
      {status === 'hasNextPage' && (
        <Button
          label={t('lookup.online.showMore')}
          variant="secondary"
          size="compact"
          onPress={loadNextPage}
        />
      )}
      {status === 'complete' && hits.length === 0 && (
        <RowGroup>
          <ListRow
            title={t('lookup.online.noHits')}
            subtitle={t('lookup.online.noHitsHint')}
            icon="search-outline"
          />
        </RowGroup>
      )}
      {(status === 'timeout' || status === 'unavailable') && (
        <OnlineSearchFailure reason={status} onRetry={loadNextPage} />
      )}
      {hits.length > 0 && (
        <Touchable
          role="link"
          onPress={() => openUrl(OPEN_FOOD_FACTS_WEBSITE)}
          style={styles.credit}
        >
          <Caption align="center" style={styles.creditText}>
            {t('lookup.online.credit')}
          </Caption>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: CARD_GAP },
  credit: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center' },
  creditText: { textDecorationLine: 'underline' },
});
