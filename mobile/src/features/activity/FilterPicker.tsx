import type { ReactNode } from 'react';
import { shallowEqual } from 'react-redux';

import { Row, Screen, section } from '@/components';
import { useCompany } from '@/hooks';
import { type ScreenProps, useReturnResult } from '@/navigation';

import { FILTER_LISTS, FILTERS } from './filters';

export function FilterPicker({ route }: ScreenProps<'FilterPicker'>): ReactNode {
  const { value: chosen = '' } = route.params;
  const field = Object.hasOwn(FILTER_LISTS, route.params.field) ? route.params.field : 'type';
  const returnResult = useReturnResult('FilterPicker');
  const { all, valuesOf } = FILTER_LISTS[field];
  const { label, nameOf } = FILTERS[field];
  const names = useCompany(
    view => Object.fromEntries(valuesOf(view).map(value => [value, nameOf(view, value)])),
    shallowEqual,
  );
  return (
    <Screen
      title={label}
      sections={[
        section({
          key: field,
          data: ['', ...Object.keys(names)],
          keyOf: value => value,
          renderRow: value => (
            <Row
              title={names[value] ?? all}
              checked={value === chosen}
              onPress={() => returnResult(value)}
            />
          ),
        }),
      ]}
    />
  );
}
