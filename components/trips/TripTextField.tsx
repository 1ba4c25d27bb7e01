import compact from 'lodash/compact';
import truncate from 'lodash/truncate';
import uniq from 'lodash/uniq';
import { useMemo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Chip } from '@components/ui/Chip';
import { FormTextField } from '@components/ui/form/FormTextField';
import { useFormField } from '@components/ui/form/useFormField';
import { PAGE_INSET, spacing } from '@constants/theme';
import { useRecords } from '@hooks/useData';
import { createSearchIndex, findMatches } from '@lib/format/search';

interface TripTextFieldProps {
  name: 'purpose' | 'destination';
  label: string;
  vehicleId: string;
}

const MAX_SUGGESTION_COUNT = 6;
const MAX_SUGGESTION_LENGTH = 32;
const PLACEHOLDERS = { purpose: 'Why you drove', destination: 'Place or address' };

/** A text field that offers the values of earlier trips of the same kind, most recent first. */
export function TripTextField({ name, label, vehicleId }: TripTextFieldProps) {
  const { value, setValue } = useFormField<string>(name);
  const trips = useRecords(vehicleId, 'trips');
  const isBusiness = useFormField<boolean>('isBusiness').value;
  const searchIndex = useMemo(() => {
    const texts = trips.filter((trip) => trip.isBusiness === isBusiness).map((trip) => trip[name]);
    return createSearchIndex(compact(uniq(texts)), (text) => text);
  }, [trips, name, isBusiness]);
  const suggestions = findMatches(searchIndex, value)
    .filter((suggestion) => suggestion !== value)
    .slice(0, MAX_SUGGESTION_COUNT);

  return (
    <>
      <FormTextField name={name} label={label} placeholder={PLACEHOLDERS[name]} />
      {suggestions.length > 0 && (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          style={styles.scroller}
          contentContainerStyle={styles.chips}
        >
          {suggestions.map((suggestion) => (
            <Chip
              key={suggestion}
              label={truncate(suggestion, { length: MAX_SUGGESTION_LENGTH, omission: '…' })}
              onPress={() => setValue(suggestion)}
            />
          ))}
        </ScrollView>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // The chips scroll under the page inset, and sit close to their field.
  scroller: { marginHorizontal: -PAGE_INSET, marginTop: -spacing.sm, marginBottom: -spacing.xs },
  chips: { gap: spacing.sm, paddingHorizontal: PAGE_INSET },
});
