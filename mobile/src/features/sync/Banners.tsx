import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Banner, ConsumedInset } from '@/components';
import { useCompany, useDevice } from '@/hooks';
import { useNavigate } from '@/navigation';
import { device } from '@/platform/device';
import { haptics } from '@/platform/haptics';

import { countOf } from '../records/wording';
import { countOfChanges, explainRejection, mismatchOf, sentences, titleOfNotice } from './wording';

/** Asks once for each expiry, and waits until no sheet or editor is open. */
function useSignInPrompt(): void {
  const needsSignIn = useDevice(state => state.needsSignIn);
  const inFront = useIsFocused();
  const asked = useRef(false);
  const navigate = useNavigate();
  useEffect(() => {
    if (!needsSignIn) asked.current = false;
    else if (inFront && !asked.current) {
      asked.current = true;
      navigate('SignInAgain');
    }
  }, [needsSignIn, inFront, navigate]);
}

const rejectedTitle = (count: number): string =>
  count > 1 ? `${countOfChanges(count)} were rejected` : 'A change was rejected';

/** Those of a list that its banner has not been closed on. They are news again after a restart. */
function useUnseen<Entry>(
  entries: readonly Entry[],
  idOf: (entry: Entry) => string,
): [Entry[], markSeen: () => void] {
  const [seenIds, setSeenIds] = useState<ReadonlySet<string>>(new Set());
  const unseen = entries.filter(entry => !seenIds.has(idOf(entry)));
  // One that has gone may come back under the same id, and is then news again.
  if (entries.length - unseen.length < seenIds.size) {
    setSeenIds(new Set(entries.map(idOf).filter(id => seenIds.has(id))));
  }
  return [unseen, () => setSeenIds(new Set(entries.map(idOf)))];
}

/** A banner about something that Pending changes lists in full. */
function ReviewBanner({
  onDismiss,
  ...texts
}: {
  title: string;
  message: string;
  onDismiss(): unknown;
}): ReactNode {
  const navigate = useNavigate();
  const review = (): unknown => {
    navigate('Pending');
    return onDismiss();
  };
  return <Banner {...texts} action={{ label: 'Review', onPress: review }} onDismiss={onDismiss} />;
}

function useMismatchBanner(): ReactNode {
  const mismatch = useCompany(mismatchOf, shallowEqual);
  const [[news], markSeen] = useUnseen(mismatch ? [mismatch] : [], ({ kind }) => kind);
  return news && <ReviewBanner title={news.title} message={news.message} onDismiss={markSeen} />;
}

/** A new role or a restore. */
function useCompanyBanner(): ReactNode {
  const banner = useCompany(view => view.banners().find(({ kind }) => kind !== view.membership));
  const hasMore = useCompany(view => view.notices().length + view.strandedTallyLines().length > 0);
  if (!banner) return null;
  const { kind, title, message } = banner;
  const Kind = hasMore ? ReviewBanner : Banner;
  return (
    <Kind title={title} message={message} onDismiss={() => device.company.dismissBanner(kind)} />
  );
}

function useRejectionBanner(): ReactNode {
  const rejected = useCompany(view => view.rejected, shallowEqual);
  const [news, markSeen] = useUnseen(rejected, ({ operation }) => operation.id);
  const [first] = news;
  const firstId = first?.operation.id;
  useEffect(() => {
    if (firstId) haptics.warning();
  }, [firstId]);
  if (!first) return null;
  return (
    <ReviewBanner
      title={rejectedTitle(news.length)}
      message={`${first.description.title}: ${explainRejection(first.rejection)}`}
      onDismiss={markSeen}
    />
  );
}

function useNoticeBanner(): ReactNode {
  const notices = useCompany(view => view.notices());
  // The others are told of by the banner of their restore.
  const aboutChanges = notices.filter(({ kind }) => kind === 'outcome' || kind === 'countAgain');
  const [news, markSeen] = useUnseen(aboutChanges, ({ id }) => id);
  const [first] = news;
  const title = useCompany(view => first && titleOfNotice(view, first));
  if (!first || !title) return null;
  const more = news.length > 1 && `And ${countOf(news.length - 1, 'more notice')}`;
  return (
    <ReviewBanner title={title} message={sentences(first.message, more)} onDismiss={markSeen} />
  );
}

/** A queue keeps draining after its company is left, so a rejection can arrive in another. */
function useOtherCompanyBanner(): ReactNode {
  const [seenCounts, setSeenCounts] = useState<Record<string, number>>({});
  const company = useDevice(({ companies, view }) =>
    companies.find(
      ({ id, rejectedCount }) => id !== view?.companyId && rejectedCount > (seenCounts[id] ?? 0),
    ),
  );
  if (!company) return null;
  const { id, name, rejectedCount } = company;
  return (
    <Banner
      title={rejectedTitle(rejectedCount)}
      message={`In ${name}, which is not open now.`}
      action={{ label: 'Open', onPress: () => device.workspace.openCompany(id) }}
      onDismiss={() => setSeenCounts({ ...seenCounts, [id]: rejectedCount })}
    />
  );
}

/** Without this, a company that is not open would just be missing from the list. */
function useRemovalBanner(): ReactNode {
  const [seenIds, setSeenIds] = useState<readonly string[]>([]);
  const company = useDevice(({ companies }) =>
    companies.find(({ id, status }) => status === 'removed' && !seenIds.includes(id)),
  );
  if (!company) return null;
  const dismiss = (): Promise<void> => {
    setSeenIds([...seenIds, company.id]);
    return device.workspace.dismissRemoval(company.id);
  };
  return (
    <Banner
      title={`No longer a member of ${company.name}`}
      message="You were removed, or the company was deleted."
      action={{ label: 'Open', onPress: () => device.workspace.openCompany(company.id) }}
      onDismiss={dismiss}
    />
  );
}

/** The most pressing of what sync has to tell the user, above whichever tab is open. */
export function Banners({ children }: { children: ReactNode }): ReactNode {
  useSignInPrompt();
  const banner = [
    useMismatchBanner(),
    useCompanyBanner(),
    useRejectionBanner(),
    useNoticeBanner(),
    useOtherCompanyBanner(),
    useRemovalBanner(),
  ].find(Boolean);
  return (
    <View style={styles.fill}>
      {banner}
      <ConsumedInset edge={Boolean(banner) && 'top'}>{children}</ConsumedInset>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
