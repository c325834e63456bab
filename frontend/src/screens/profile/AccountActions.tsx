import { useNavigation } from '@react-navigation/native';
import { openURL } from 'expo-linking';

import { useAccountStore, useAuthStore, useBillingStore, useSyncStore } from '@/store';

import { ConfirmedActionRow } from './ConfirmedActionRow';
import { SettingsGroup } from './SettingsGroup';
import { SettingsRow } from './SettingsRow';

const DELETION_MESSAGE =
  "Your profile, scans, favorites and orders are erased from this phone and from our server. This can't be undone.";

function getSignOutMessage(unsentEditCount: number): string {
  if (unsentEditCount === 0) {
    return 'Your scans and saved dishes leave this phone, and come back when you sign in again.';
  }
  const subject = unsentEditCount === 1 ? "1 change hasn't" : `${unsentEditCount} changes haven't`;
  return `${subject} been saved to your account yet and will be lost. Connect to the internet first to keep everything.`;
}

export function AccountActions() {
  const navigation = useNavigation();
  const signOut = useAuthStore((state) => state.signOut);
  const deleteAccount = useAuthStore((state) => state.deleteAccount);
  const unsentEditCount = useSyncStore((state) => state.unsentEditCount);
  const isPremium = useAccountStore((state) => state.tier === 'premium');
  const storeName = useBillingStore((state) => state.storeName);
  const subscriptionsUrl = useBillingStore((state) => state.subscriptionsUrl);
  return (
    <SettingsGroup title="Account">
      {!isPremium && (
        <SettingsRow
          icon="sparkles-outline"
          label="Get or restore Premium"
          onPress={() => navigation.navigate('Paywall')}
        />
      )}
      {isPremium && subscriptionsUrl !== null && (
        <SettingsRow
          icon="card-outline"
          label="Manage subscription"
          onPress={() => void openURL(subscriptionsUrl)}
        />
      )}
      <ConfirmedActionRow
        icon="log-out-outline"
        label="Sign out"
        message={getSignOutMessage(unsentEditCount)}
        confirmLabel={unsentEditCount > 0 ? 'Sign out anyway' : 'Sign out'}
        destructive={unsentEditCount > 0}
        onConfirm={signOut}
      />
      <ConfirmedActionRow
        icon="trash-outline"
        label="Delete account"
        message={
          isPremium
            ? `${DELETION_MESSAGE} Your subscription keeps renewing until you cancel it in your ${storeName} account.`
            : DELETION_MESSAGE
        }
        confirmLabel="Delete everything"
        destructive
        onConfirm={deleteAccount}
      />
    </SettingsGroup>
  );
}
