import { StyleSheet, View } from 'react-native';

import { YearPicker } from '@components/ui/YearPicker';
import { VehicleSwitcher } from '@components/vehicles/VehicleSwitcher';
import { spacing } from '@constants/theme';
import type { Vehicle } from '@lib/domain/records/vehicle';

interface SummaryPickersProps {
  vehicle: Vehicle;
  year: number;
  years: readonly number[];
  onYearChange: (year: number) => void;
}

export function SummaryPickers({ vehicle, year, years, onYearChange }: SummaryPickersProps) {
  return (
    <View style={styles.row}>
      <View>
        <YearPicker year={year} years={years} onChange={onYearChange} suffix="in review" />
      </View>
      <View style={styles.switcherColumn}>
        <View style={styles.switcher}>
          <VehicleSwitcher vehicle={vehicle} />
        </View>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.md },
  // The basis makes the switcher wrap at large text sizes; otherwise a long name is truncated.
  switcherColumn: { flexGrow: 1, flexBasis: 120, minWidth: 0, alignItems: 'flex-end' },
  switcher: { maxWidth: '100%' },
});
