import { type Purpose, PURPOSE_LABELS } from '@mbi/sync';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { SnackbarClearance, Text, Touchable } from '@/components';
import { useCompany } from '@/hooks';
import { radius, size, space, useFills } from '@/theme';

import { ScanScreen, useScanTab } from '../scan/ScanScreen';
import { useJobs, usePurposes } from './useJobs';
import { useTallyJob } from './useTallyJob';

type Mode = Purpose | 'lookUp';

/** This bar, and the field or the buttons above it. */
const CONTROLS_HEIGHT = 148;

const LABELS: Record<Mode, string> = { lookUp: 'Look up', ...PURPOSE_LABELS };

/** Look up, with the jobs beside it. Each visit opens on Look up, so no scan is booked by accident. */
export function ScanTab(): ReactNode {
  const { visit } = useScanTab();
  const [visitWithJob, setVisitWithJob] = useState<number>();
  const purposes = usePurposes();
  const { start } = useJobs();
  const job = useTallyJob();
  const purpose = useCompany(view => view.tally?.purpose);
  const hasJob = visitWithJob === visit && purposes.length > 0;
  const mode = (hasJob && purpose) || 'lookUp';
  const choose = async (chosen: Mode): Promise<void> => {
    // At once, so that a scan which comes while the tally is being stored waits for it.
    setVisitWithJob(chosen === 'lookUp' ? undefined : visit);
    if (chosen !== 'lookUp' && chosen !== mode) await start({ purpose: chosen });
  };
  return (
    <ScanScreen
      job={hasJob ? job : undefined}
      footer={
        purposes.length > 0 && (
          <ModeBar modes={['lookUp', ...purposes]} mode={mode} onChange={choose} />
        )
      }
    />
  );
}

function ModeBar(props: { modes: Mode[]; mode: Mode; onChange(mode: Mode): unknown }): ReactNode {
  const { pressed } = useFills();
  return (
    <View role="radiogroup" aria-label="Purpose" style={styles.bar}>
      <SnackbarClearance height={CONTROLS_HEIGHT} />
      {props.modes.map(mode => {
        const checked = mode === props.mode;
        return (
          <Touchable
            key={mode}
            role="radio"
            aria-checked={checked}
            onPress={() => props.onChange(mode)}
            style={styles.target}
          >
            <View style={[styles.pill, checked && pressed]}>
              <Text
                variant="label"
                strong={checked}
                tone={checked ? 'ink' : 'muted'}
                maxFontSizeMultiplier={1.3}
              >
                {LABELS[mode]}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    width: '100%',
    maxWidth: size.dialog,
    alignSelf: 'center',
    flexDirection: 'row',
    flexWrap: 'wrap',
    marginTop: -space.sm,
    paddingHorizontal: space.xs,
    paddingBottom: space.xs,
  },
  target: { flexGrow: 1, minWidth: size.target, minHeight: size.target, justifyContent: 'center' },
  pill: {
    alignItems: 'center',
    paddingHorizontal: space.xs,
    paddingVertical: space.sm,
    borderRadius: radius.pill,
  },
});
