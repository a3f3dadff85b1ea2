import type { PendingOp, RejectedGroup } from '@mbi/sync';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Button, IconButton, Row, type Section, useRowLine } from '@/components';
import { useCompany } from '@/hooks';
import { useNavigate } from '@/navigation';
import { device } from '@/platform/device';
import { space } from '@/theme';

import { joinPhrases } from '../records/wording';
import { changesIn, discard, fieldsOf, fitsNow, quantityOf, retry } from './rejected';
import { useReplacement } from './useReplacement';
import { circumstancesOf, countOfChanges, explainRejection, sentences } from './wording';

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
  const { operation, description, rejection } = change;
  const circumstances = useCompany(view => circumstancesOf(view, change), shallowEqual);
  const fits = useCompany(view => fitsNow(view, change));
  const why = sentences(
    explainRejection(rejection),
    operation.resent && 'A restore lost it, and it is tried again as other devices sync',
  );
  return (
    <Row
      icon={fits ? 'check-circle-outline' : 'alert-outline'}
      strong
      title={description.title}
      detail={joinPhrases([fits ? 'Fits now.' : why, circumstances], '\n')}
    />
  );
}

function DependentRow({ change }: { change: PendingOp }): ReactNode {
  const { title } = change.description;
  return (
    <Row
      icon="subdirectory-arrow-right"
      title={title}
      detail={useCompany(view => circumstancesOf(view, change), shallowEqual)}
      trailing={
        <IconButton icon="close" label={`Leave out “${title}”`} onPress={() => discard([change])} />
      }
    />
  );
}

/** No correction that a retry offers would get past these. */
const FINAL_CODES = ['forbidden', 'not_found', 'archived'];

function Choices({ group }: { group: RejectedGroup }): ReactNode {
  const { operation } = group.cause;
  const changes = changesIn(group);
  const mayRetry = useCompany(
    () => !FINAL_CODES.includes(device.company.check([operation])[0]?.code ?? ''),
  );
  const replacement = useReplacement([group]);
  const navigate = useNavigate();
  const startRetry = (): unknown => {
    const params = { operationId: operation.id };
    if (quantityOf(operation) !== undefined) return navigate('RetryMovement', params);
    if (Object.keys(fieldsOf(operation)).length > 0) return navigate('RetryRecord', params);
    return retry(changes);
  };
  return (
    <View style={[styles.choices, useRowLine()]}>
      {replacement && <Button plain primary {...replacement} />}
      {mayRetry && <Button plain primary={!replacement} label="Retry" onPress={startRetry} />}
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
