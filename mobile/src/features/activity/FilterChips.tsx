import type { ActivityFilter } from '@mbi/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Chip, ChipLine, type Press } from '@/components';
import { useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';
import { space } from '@/theme';

import { type FilterField, FILTERS } from './filters';

const FIELDS = Object.keys(FILTERS) as FilterField[];

interface Props {
  filter: ActivityFilter;
  onChange(filter: ActivityFilter): void;
}

export function FilterChips({ filter, onChange }: Props): ReactNode {
  const navigate = useNavigate();
  const labels = useCompany(
    view =>
      FIELDS.map(field => {
        const { label, nameOf } = FILTERS[field];
        const value = filter[field];
        return value ? `${label}: ${nameOf(view, value) ?? 'Unknown'}` : label;
      }),
    shallowEqual,
  );
  const pickerOf = (field: FilterField): Press => {
    const apply = (value: string): void => onChange({ ...filter, [field]: value || undefined });
    if (field === 'itemId') return () => navigate('ItemPicker', { purpose: 'filter' }, apply);
    return () => navigate('FilterPicker', { field, value: filter[field] }, apply);
  };
  return (
    <View style={styles.chips}>
      <ChipLine label="Filters">
        {FIELDS.some(field => filter[field]) && (
          <Chip label="Clear" icon="close" onPress={() => onChange({})} />
        )}
        {FIELDS.map((field, index) => (
          <Chip
            key={field}
            label={labels[index] ?? ''}
            selected={Boolean(filter[field])}
            onPress={pickerOf(field)}
          />
        ))}
      </ChipLine>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { paddingBottom: space.md },
});
