import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactElement, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useDebounce } from 'use-debounce';

import type { ContentSource } from '@/api/contentSources';
import { ChipGroup, Header, OfflineBanner, PullToRefresh, Screen } from '@/components/ui';
import type { ContentItem } from '@/domain/content';
import { useContentList } from '@/hooks/useContentList';
import { useToday } from '@/hooks/useToday';
import { spacing } from '@/theme';

import { AdSlot } from './AdSlot';
import { ContentListEmpty } from './ContentListEmpty';
import { ContentListFooter } from './ContentListFooter';

const SEARCH_DEBOUNCE_MS = 350;

interface ContentFeedProps<Item extends ContentItem> {
  source: ContentSource<Item>;
  categoryOptions: { value: Item['category']; label: string }[];
  renderRow(row: { item: Item; index: number; today: string }): ReactElement;
}

/**
 * FlashList holds the first visible key in position when rows are inserted. With a constant key at
 * `index` 0, an unscrolled list shows a new first item instead of inserting it above the viewport.
 */
function getRowKey(item: ContentItem, index: number): string {
  return index === 0 ? 'firstRow' : item.id;
}

/** The body of the Deals and News tabs: search, category chips, a paged list and the ad slot. */
export function ContentFeed<Item extends ContentItem>({
  source,
  categoryOptions,
  renderRow,
}: ContentFeedProps<Item>): ReactElement {
  const { t } = useTranslation();
  const { topic } = source;
  const today = useToday();
  const [category, setCategory] = useState<Item['category']>();
  const [searchText, setSearchText] = useState('');
  const [search] = useDebounce(searchText.trim() || undefined, SEARCH_DEBOUNCE_MS);
  const filter = { category, search };
  const list = useContentList(source, filter, today);
  const listRef = useRef<FlashListRef<Item>>(null);
  useScrollToTop(listRef);

  const headerSearch = {
    query: searchText,
    placeholder: t(`${topic}.search`),
    onChangeQuery: setSearchText,
  };

  return (
    <Screen
      isScrollable={false}
      header={<Header title={t(`tabs.${topic}`)} search={headerSearch} />}
    >
      <View style={styles.controls}>
        {list.offlineFetchedAt && (
          <OfflineBanner
            fetchedAt={list.offlineFetchedAt}
            style={styles.banner}
            onRetry={list.refreshItems}
          />
        )}
        <ChipGroup<Item['category'] | undefined>
          label={t('content.categoryFilter')}
          options={[{ value: undefined, label: t('common.all') }, ...categoryOptions]}
          value={category}
          onChange={setCategory}
        />
      </View>
      <FlashList
        // Each filter starts at the top of its list.
        key={JSON.stringify(filter)}
        ref={listRef}
        data={list.items}
        keyExtractor={getRowKey}
        renderItem={({ item, index }) => renderRow({ item, index, today })}
        ListEmptyComponent={
          <ContentListEmpty
            topic={topic}
            filter={filter}
            list={list}
            onClearCategory={() => setCategory(undefined)}
          />
        }
        ListFooterComponent={<ContentListFooter list={list} />}
        onEndReached={list.nextPageStatus === 'available' ? list.loadNextPage : undefined}
        refreshControl={<PullToRefresh onRefresh={list.refreshItems} />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.rows}
      />
      <AdSlot />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.small, paddingBottom: spacing.small },
  banner: { marginHorizontal: spacing.gutter },
  rows: { flexGrow: 1, paddingHorizontal: spacing.gutter, paddingBottom: spacing.small },
});
