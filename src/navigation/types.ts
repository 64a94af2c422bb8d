import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';

import type { PlaceCategory } from '@/domain/place';

export type TabParamList = {
  Invoices: undefined;
  Deals: undefined;
  News: undefined;
  Map: { category?: PlaceCategory; placeId?: string } | undefined;
  More: undefined;
};

export type RootStackParamList = {
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  CarrierForm: { carrierId?: string; scannedCode?: string } | undefined;
  CarrierBarcode: { carrierId?: string } | undefined;
  CarrierGuide: undefined;
  CarrierScan: undefined;
  CarrierImport: undefined;
  InvoiceList: { periodId?: string } | undefined;
  InvoiceForm: { invoiceId?: string; periodId?: string } | undefined;
  Results: { periodId?: string } | undefined;
  Claim: { invoiceId: string };
  ClaimPhrase: undefined;
  Scan: undefined;
  QuickCheck: undefined;
  DealDetail: { dealId: string };
  Article: { newsId: string };
  Favorites: undefined;
  HelpLines: undefined;
  About: undefined;
  Language: undefined;
  Notifications: undefined;
  Account: undefined;
  Privacy: undefined;
};

export type RootScreenProps<Name extends keyof RootStackParamList> = NativeStackScreenProps<
  RootStackParamList,
  Name
>;

export type TabScreenProps<Name extends keyof TabParamList> = CompositeScreenProps<
  BottomTabScreenProps<TabParamList, Name>,
  RootScreenProps<'Tabs'>
>;

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- declaration merging
    interface RootParamList extends RootStackParamList {}
  }
}
