import type { LinkingOptions } from '@react-navigation/native';
import { addEventListener, getInitialURL } from 'expo-linking';

import type { LinkPathSource } from '@/adapters/LinkPathSource';
import { LINK_PREFIX } from '@/constants';
import { periodIdSchema } from '@/domain/period';
import { PLACE_CATEGORIES } from '@/domain/place';
import { combineSubscriptions } from '@/domain/subscriptions';

import type { RootStackParamList } from './types';

const LINK_CONFIG: LinkingOptions<RootStackParamList>['config'] = {
  // Keeps the tabs beneath a linked screen, so that Back has a destination after a cold start.
  initialRouteName: 'Tabs',
  screens: {
    Tabs: {
      screens: {
        Invoices: '',
        Deals: 'deals',
        News: 'news',
        Map: {
          path: 'map',
          parse: { category: (text) => PLACE_CATEGORIES.find((category) => category === text) },
        },
        More: 'more',
      },
    },
    CarrierBarcode: 'barcode',
    Scan: 'scan',
    Results: {
      path: 'results/:periodId?',
      parse: { periodId: (text) => periodIdSchema.safeParse(text).data },
    },
  },
};

/** Routes the system's links, and the paths that `pathSources` report, to their screens. */
export function createLinking(pathSources: LinkPathSource[]): LinkingOptions<RootStackParamList> {
  return {
    prefixes: [LINK_PREFIX],
    config: LINK_CONFIG,
    async getInitialURL() {
      const paths = await Promise.all(pathSources.map((source) => source.getInitialPath()));
      const initialPath = paths.find((path) => path !== null);
      return initialPath ? LINK_PREFIX + initialPath : getInitialURL();
    },
    subscribe(listener) {
      const urlSubscription = addEventListener('url', ({ url }) => listener(url));
      const unsubscribe = combineSubscriptions(
        pathSources.map((source) =>
          source.subscribeToPaths((path) => listener(LINK_PREFIX + path)),
        ),
      );
      return () => {
        urlSubscription.remove();
        unsubscribe();
      };
    },
  };
}
