import { router } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { useManageSubscription } from '@components/subscription/useManageSubscription';
import { AppText } from '@components/ui/AppText';
import { Button } from '@components/ui/Button';
import { radius, spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';
import { useIsPro } from '@hooks/usePlan';
import { type SubscriptionStatus, useSubscriptionStatus } from '@hooks/useSubscriptionStatus';
import { toCalendarDate } from '@lib/domain/calendarDate';
import { formatFullDate } from '@lib/format/formatDate';

function describeStatus(status: SubscriptionStatus): string {
  switch (status.name) {
    case 'active':
      return `Active through ${formatFullDate(toCalendarDate(new Date(status.expiresAtMs)))}`;
    case 'renewalUnconfirmed':
      return 'Go online soon to confirm your renewal.';
    case 'purchaseUnconfirmed':
    case 'paymentPending':
      return 'Pro is on its way.';
    case 'free':
      return 'Pro adds more vehicles, GPS mileage and unlimited AI.';
  }
}

export function PlanCard() {
  const { fill } = usePalette();
  const isPro = useIsPro();
  const status = useSubscriptionStatus();
  const manageSubscription = useManageSubscription();
  const action = isPro
    ? { label: 'Manage', 'aria-label': 'Manage subscription', onPress: manageSubscription }
    : {
        label: status.name === 'free' ? 'Get Pro' : 'Details',
        onPress: () => router.push('/paywall'),
      };

  return (
    <View style={[styles.card, { backgroundColor: fill.accent }]}>
      <View style={styles.text}>
        <AppText role="heading" variant="screenTitle" tone="onFill">
          {isPro ? 'Milewright Pro' : 'Free plan'}
        </AppText>
        <AppText variant="notice" tone="onFill">
          {describeStatus(status)}
        </AppText>
      </View>
      <Button {...action} variant="onFill" size="small" style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.xl,
    borderRadius: radius.vehicleCard,
  },
  text: { flexGrow: 100, flexBasis: 190, gap: 2 },
  button: { flexGrow: 1, paddingHorizontal: spacing.lg, borderRadius: radius.pill },
});
