import * as z from 'zod';

import type { NotificationText } from '@/adapters/notifier/Notifier';
import { dealSource, newsSource } from '@/api/contentSources';
import { fetchIfModified } from '@/api/fetchIfModified';
import { deleteValue, readValue, writeValue } from '@/db/keyValueRepository';
import {
  CONTENT_TOPICS,
  type ContentItem,
  type ContentPage,
  type ContentTopic,
  createPageSchema,
} from '@/domain/content';
import {
  alertBaselineSchema,
  createAlertBaseline,
  findNewItems,
  isNightInTaiwan,
} from '@/domain/contentAlert';
import type { Settings } from '@/domain/settings';
import { createTaskQueue } from '@/domain/taskQueue';
import { selectTranslation } from '@/domain/translatedText';
import type { CoreServices } from '@/services/coreServices';

import { getContentLanguage } from './contentLanguage';

const SUMMARY_TITLE_COUNT = 3;

const ALERT_BY_TOPIC = {
  deals: { source: dealSource, setting: 'dealAlerts', baselineKey: 'dealAlertBaseline' },
  news: { source: newsSource, setting: 'newsAlerts', baselineKey: 'newsAlertBaseline' },
} as const;

const storedBaselineSchema = alertBaselineSchema.extend({ etag: z.string().nullable() });

export interface ContentAlerts {
  /** Posts one summary per enabled topic. Items published at night wait for the morning. */
  postContentAlerts(): Promise<void>;
  /** Records what exists for each toggle that was turned on, so that it is never announced. */
  resetAlertBaselines(settings: Settings, previousSettings: Settings): Promise<void>;
}

function buildSummary(
  services: CoreServices,
  topic: ContentTopic,
  firstPage: ContentPage<ContentItem>,
  newItems: ContentItem[],
): NotificationText {
  const { i18n } = services;
  const isCountExact = firstPage.next === null || newItems.length < firstPage.results.length;
  return {
    title: isCountExact
      ? i18n.t(`${topic}.alertTitle`, { count: newItems.length })
      : i18n.t(`${topic}.alertTitleMany`),
    body: newItems
      .slice(0, SUMMARY_TITLE_COUNT)
      .map(({ title }) => selectTranslation(title, getContentLanguage(services)).text)
      .join('\n'),
    path: topic,
  };
}

/** Without a stored baseline, records one and posts nothing. */
async function pollTopic(services: CoreServices, topic: ContentTopic): Promise<void> {
  const { adapters, apiClient, database, settingsStore } = services;
  const { source, setting, baselineKey } = ALERT_BY_TOPIC[topic];
  if (!settingsStore.getState()[setting]) {
    return;
  }
  const baseline = await database.read((executor) =>
    readValue(executor, baselineKey, storedBaselineSchema),
  );
  const query = { language: getContentLanguage(services) };
  const response = await fetchIfModified(baseline?.etag ?? null, (headers) =>
    source.requestPage({ client: apiClient, headers, query }),
  );
  if (!response) {
    return;
  }
  const firstPage = createPageSchema<ContentItem>(source.itemSchema).parse(response.data);
  const newItems = baseline ? findNewItems(firstPage, baseline) : [];
  if (newItems.length > 0) {
    await adapters.notifier.post(topic, buildSummary(services, topic, firstPage, newItems));
  }
  const nextBaseline = { ...createAlertBaseline(firstPage, baseline), etag: response.etag };
  await database.transaction((executor) => writeValue(executor, baselineKey, nextBaseline));
}

async function resetBaseline(services: CoreServices, topic: ContentTopic): Promise<void> {
  const { baselineKey } = ALERT_BY_TOPIC[topic];
  await services.database.transaction((executor) => deleteValue(executor, baselineKey));
  // After a failure, the next background poll records the baseline.
  await pollTopic(services, topic).catch(() => undefined);
}

export function createContentAlerts(services: CoreServices): ContentAlerts {
  const enqueueTask = createTaskQueue();

  return {
    async postContentAlerts() {
      if (isNightInTaiwan(new Date())) {
        return;
      }
      // A topic that fails keeps its baseline, so the next poll announces its items.
      await Promise.allSettled(
        CONTENT_TOPICS.map((topic) => enqueueTask(() => pollTopic(services, topic))),
      );
    },
    async resetAlertBaselines(settings, previousSettings) {
      const toggledTopics = CONTENT_TOPICS.filter((topic) => {
        const { setting } = ALERT_BY_TOPIC[topic];
        return settings[setting] !== previousSettings[setting];
      });
      await Promise.all(
        toggledTopics.map((topic) => enqueueTask(() => resetBaseline(services, topic))),
      );
    },
  };
}
