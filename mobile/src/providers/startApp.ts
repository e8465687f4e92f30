import { Figtree_400Regular } from '@expo-google-fonts/figtree/400Regular';
import { Figtree_600SemiBold } from '@expo-google-fonts/figtree/600SemiBold';
import { Figtree_700Bold } from '@expo-google-fonts/figtree/700Bold';
import { loadAsync } from 'expo-font';
import { fonts } from '@/constants/theme';
import { startAccount } from '@/features/account/services/startAccount.service';
import { startBilling } from '@/features/billing/services/startBilling.service';
import { startTransfer } from '@/features/transfer/services/startTransfer.service';
import { keepCatalogueFresh, openCatalogue } from '@/data/catalogue/catalogue.service';
import { keepOfflineListsFresh } from '@/data/offlineLists/offlineLists.service';
import { startSync } from '@/data/sync/startSync.service';
import { startVisitPhotos } from '@/data/photos/startVisitPhotos.service';
import { migrateDatabase } from '@/services/database/migrate';
import { phoneDatabase } from '@/services/database/phoneDatabase';
import { restoreLanguage } from '@/services/i18n/language';
import { watchConnection } from '@/services/network/connection';
import { keepQueriesFresh } from '@/data/sync/keepQueriesFresh';

const FONT_FILES = {
  [fonts.regular]: Figtree_400Regular,
  [fonts.strong]: Figtree_600SemiBold,
  [fonts.heavy]: Figtree_700Bold,
};

async function openStoredData(): Promise<void> {
  await migrateDatabase(phoneDatabase);
  await Promise.all([openCatalogue(), startAccount(), startBilling()]);
}

/** Everything that the first screen needs. It reads the phone alone, and waits for no network call. */
export async function startApp(): Promise<void> {
  await Promise.all([loadAsync(FONT_FILES), restoreLanguage(), openStoredData()]);
  keepQueriesFresh();
  watchConnection();
  keepCatalogueFresh();
  keepOfflineListsFresh();
  startVisitPhotos();
  startSync();
  startTransfer();
}
