import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/context/ServicesContext';
import { DealDetailScreen } from '@/screens/deals/DealDetailScreen';
import { CarrierBarcodeScreen } from '@/screens/invoices/CarrierBarcodeScreen';
import { CarrierFormScreen } from '@/screens/invoices/CarrierFormScreen';
import { CarrierGuideScreen } from '@/screens/invoices/CarrierGuideScreen';
import { CarrierImportScreen } from '@/screens/invoices/CarrierImportScreen';
import { CarrierScanScreen } from '@/screens/invoices/CarrierScanScreen';
import { ClaimPhraseScreen } from '@/screens/invoices/ClaimPhraseScreen';
import { ClaimScreen } from '@/screens/invoices/ClaimScreen';
import { InvoiceFormScreen } from '@/screens/invoices/InvoiceFormScreen';
import { InvoiceListScreen } from '@/screens/invoices/InvoiceListScreen';
import { QuickCheckScreen } from '@/screens/invoices/QuickCheckScreen';
import { ResultsScreen } from '@/screens/invoices/ResultsScreen';
import { ScanScreen } from '@/screens/invoices/ScanScreen';
import { AboutScreen } from '@/screens/more/AboutScreen';
import { AccountScreen } from '@/screens/more/AccountScreen';
import { FavoritesScreen } from '@/screens/more/FavoritesScreen';
import { HelpLinesScreen } from '@/screens/more/HelpLinesScreen';
import { LanguageScreen } from '@/screens/more/LanguageScreen';
import { NotificationsScreen } from '@/screens/more/NotificationsScreen';
import { PrivacyScreen } from '@/screens/more/PrivacyScreen';
import { ArticleScreen } from '@/screens/news/ArticleScreen';
import { OnboardingScreen } from '@/screens/onboarding/OnboardingScreen';

import { TabNavigator } from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

export function RootNavigator(): ReactElement {
  const isFirstRun = useStore(useServices().settingsStore, ({ language }) => language === null);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {isFirstRun ? (
        <Stack.Screen name="Onboarding" component={OnboardingScreen} />
      ) : (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="CarrierForm" component={CarrierFormScreen} />
          <Stack.Screen name="CarrierBarcode" component={CarrierBarcodeScreen} />
          <Stack.Screen name="CarrierGuide" component={CarrierGuideScreen} />
          <Stack.Screen name="CarrierScan" component={CarrierScanScreen} />
          <Stack.Screen name="CarrierImport" component={CarrierImportScreen} />
          <Stack.Screen name="InvoiceList" component={InvoiceListScreen} />
          <Stack.Screen name="InvoiceForm" component={InvoiceFormScreen} />
          <Stack.Screen name="Results" component={ResultsScreen} />
          <Stack.Screen name="Claim" component={ClaimScreen} />
          <Stack.Screen name="ClaimPhrase" component={ClaimPhraseScreen} />
          <Stack.Screen name="Scan" component={ScanScreen} />
          <Stack.Screen name="QuickCheck" component={QuickCheckScreen} />
          <Stack.Screen name="DealDetail" component={DealDetailScreen} />
          <Stack.Screen name="Article" component={ArticleScreen} />
          <Stack.Screen name="Favorites" component={FavoritesScreen} />
          <Stack.Screen name="HelpLines" component={HelpLinesScreen} />
          <Stack.Screen name="About" component={AboutScreen} />
          <Stack.Screen name="Language" component={LanguageScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="Account" component={AccountScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
