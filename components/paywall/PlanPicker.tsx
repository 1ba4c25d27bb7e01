import { StyleSheet, View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Icon } from '@components/ui/Icon';
import { Touchable } from '@components/ui/Touchable';
import { CARD_GAP, radius, spacing } from '@constants/theme';
import { usePalette } from '@context/AppearanceContext';
import type { PlanId } from '@contracts/verifySubscription';
import { calculateAnnualSavingsPercent } from '@lib/domain/subscription';
import { PLAN_LABELS } from '@lib/format/formatSubscription';
import type { Offer } from '@lib/services/Billing';

interface PlanPickerProps {
  offers: readonly Offer[];
  selectedPlanId: PlanId;
  isDisabled: boolean;
  onSelect: (planId: PlanId) => void;
}

export function PlanPicker({ offers, selectedPlanId, isDisabled, onSelect }: PlanPickerProps) {
  const { card, border, tones } = usePalette();
  const savingsPercent = calculateAnnualSavingsPercent(offers);

  return (
    <View role="radiogroup" aria-label="Plan" style={styles.plans}>
      {offers.map(({ planId, displayPrice }) => {
        const { name, billing } = PLAN_LABELS[planId];
        const isSelected = planId === selectedPlanId;
        const hasSavings = planId === 'annual' && savingsPercent !== null;
        const colors = isSelected
          ? { backgroundColor: tones.accent.tint, borderColor: tones.accent.mark }
          : { backgroundColor: card, borderColor: border };
        return (
          <Touchable
            key={planId}
            role="radio"
            aria-checked={isSelected}
            disabled={isDisabled}
            onPress={() => onSelect(planId)}
            style={[styles.plan, isSelected && styles.selectedPlan, colors]}
          >
            <Icon
              name={isSelected ? 'check-circle' : 'circle-outline'}
              size={24}
              tone={isSelected ? 'accent' : 'tertiary'}
            />
            <View style={styles.text}>
              <View style={styles.nameRow}>
                <AppText variant="rowTitle">{name}</AppText>
                {hasSavings && (
                  <AppText variant="badge" tone="accent">
                    Save {savingsPercent}%
                  </AppText>
                )}
              </View>
              <AppText variant="detail" tone="supporting">
                {billing}
              </AppText>
            </View>
            <AppText variant="stat" align="right" style={styles.price}>
              {displayPrice}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  plans: { gap: CARD_GAP },
  plan: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md + 1,
    paddingHorizontal: spacing.lg,
    borderWidth: 1,
    borderRadius: radius.card,
  },
  selectedPlan: { borderWidth: 2, paddingVertical: spacing.md, paddingHorizontal: spacing.lg - 1 },
  text: { flex: 1, gap: 1 },
  nameRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.sm,
  },
  price: { maxWidth: '50%' },
});
