import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';

import { Banner, ConsumedInset } from '@/components';
import { useCompany, useDevice } from '@/hooks';
import { useNavigate } from '@/navigation';
import { device } from '@/platform/device';
import { haptics } from '@/platform/haptics';

import { countOfChanges, explainRejection } from './wording';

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

function useRejectionBanner(): ReactNode {
  const rejected = useCompany(view => view.rejected, shallowEqual);
  const [seenIds, setSeenIds] = useState<ReadonlySet<string>>(new Set());
  const navigate = useNavigate();
  const news = rejected.filter(({ operation }) => !seenIds.has(operation.id));
  const [first] = news;
  const firstId = first?.operation.id;
  useEffect(() => {
    if (firstId) haptics.warning();
  }, [firstId]);
  if (!first) return null;

  const dismiss = (): void => setSeenIds(new Set(rejected.map(({ operation }) => operation.id)));
  return (
    <Banner
      title={rejectedTitle(news.length)}
      message={`${first.description.title}: ${explainRejection(first.rejection)}`}
      action={{
        label: 'Review',
        onPress() {
          dismiss();
          navigate('Pending');
        },
      }}
      onDismiss={dismiss}
    />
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
      onDismiss={dismiss}
    />
  );
}

/** What sync has to tell the user, above whichever tab is open. */
export function Notices({ children }: { children: ReactNode }): ReactNode {
  useSignInPrompt();
  const rejectionBanner = useRejectionBanner();
  const otherCompanyBanner = useOtherCompanyBanner();
  const removalBanner = useRemovalBanner();
  const news = useCompany(view => view.banners()[0]);
  const banner = news ? (
    <Banner
      title={news.title}
      message={news.message}
      onDismiss={news.isDismissible ? () => device.company.dismissBanner(news.kind) : undefined}
    />
  ) : (
    (rejectionBanner ?? otherCompanyBanner ?? removalBanner)
  );
  return (
    <View style={styles.fill}>
      {banner}
      <ConsumedInset edge={banner !== null && 'top'}>{children}</ConsumedInset>
    </View>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
