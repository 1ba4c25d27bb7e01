import { StyleSheet } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { Icon } from '@components/ui/Icon';
import { useOverlays } from '@components/ui/overlay/OverlayContext';
import { Touchable } from '@components/ui/Touchable';
import { SERVICE_CATEGORY_ICONS, SERVICE_CATEGORY_LABELS } from '@constants/serviceCategories';
import { MIN_TOUCH_SIZE } from '@constants/theme';
import { SERVICE_CATEGORIES, type ServiceCategory } from '@contracts/extractReceipt';

interface CategoryButtonProps {
  /** Names the button for screen readers. */
  label: string;
  value: ServiceCategory;
  onChange: (category: ServiceCategory) => void;
}

const OPTIONS = SERVICE_CATEGORIES.map((value) => ({
  value,
  label: SERVICE_CATEGORY_LABELS[value],
  icon: SERVICE_CATEGORY_ICONS[value],
}));

export function CategoryButton({ label, value, onChange }: CategoryButtonProps) {
  const { choose } = useOverlays();

  async function chooseCategory() {
    const category = await choose({ title: 'Category', options: OPTIONS, selectedValue: value });
    if (category !== null) onChange(category);
  }

  return (
    <Touchable
      aria-label={`${label}, ${SERVICE_CATEGORY_LABELS[value]}`}
      onPress={() => void chooseCategory()}
      style={styles.button}
    >
      <AppText variant="label" tone="accent">
        {SERVICE_CATEGORY_LABELS[value]}
      </AppText>
      <Icon name="chevron-down" size={16} tone="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 2,
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
  },
});
