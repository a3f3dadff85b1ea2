import type { PendingOp, RejectedGroup } from '@mbi/sync';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, IconButton, Row, type Section, useRowLine } from '@/components';
import { useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';
import { device } from '@/platform/device';
import { space } from '@/theme';

import { changesIn, discard, fieldsOf, quantityOf, retry } from './rejected';
import { countOfChanges, whereAndWhy } from './wording';

/** A rejected change in short, with those behind it only counted. */
export function RejectedRows({ group }: { group: RejectedGroup }): ReactNode {
  const { length } = group.dependents;
  return (
    <>
      <CauseRow change={group.cause} />
      {length > 0 && (
        <Row icon="subdirectory-arrow-right" title={`${countOfChanges(length)} behind it`} />
      )}
      <Choices group={group} />
    </>
  );
}

/** A rejected change in full: itself, each change that failed with it, and the choices. */
export function rejectedSection(group: RejectedGroup, header?: string): Section {
  const { cause, dependents } = group;
  return {
    key: cause.operation.id,
    header,
    count: dependents.length + 2,
    keyAt: String,
    renderAt(index) {
      if (index === 0) return <CauseRow change={cause} />;
      const dependent = dependents[index - 1];
      return dependent ? <DependentRow change={dependent} /> : <Choices group={group} />;
    },
  };
}

function CauseRow({ change }: { change: PendingOp }): ReactNode {
  return (
    <Row
      icon="alert-outline"
      strong
      title={change.description.title}
      detail={whereAndWhy(change)}
    />
  );
}

function DependentRow({ change }: { change: PendingOp }): ReactNode {
  const { title, detail } = change.description;
  return (
    <Row
      icon="subdirectory-arrow-right"
      title={title}
      detail={detail}
      trailing={
        <IconButton icon="close" label={`Leave out “${title}”`} onPress={() => discard([change])} />
      }
    />
  );
}

function Choices({ group }: { group: RejectedGroup }): ReactNode {
  const { operation } = group.cause;
  const changes = changesIn(group);
  const mayRetry = useCompany(() => device.company.check([operation])[0]?.code !== 'forbidden');
  const navigate = useNavigate();
  const startRetry = (): unknown => {
    const params = { operationId: operation.id };
    if (quantityOf(operation) !== undefined) return navigate('RetryMovement', params);
    if (Object.keys(fieldsOf(operation)).length > 0) return navigate('RetryRecord', params);
    return retry(changes);
  };
  return (
    <View style={[styles.choices, useRowLine()]}>
      {mayRetry && <Button plain primary label="Retry" onPress={startRetry} />}
      <Button plain label="Discard" onPress={() => discard(changes)} />
    </View>
  );
}

const styles = StyleSheet.create({
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.sm,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
  },
});
