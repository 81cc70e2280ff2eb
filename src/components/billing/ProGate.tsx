import { useEffect, type ReactElement, type ReactNode } from 'react';

import { QueryBoundary, Screen } from '@/components/ui';
import { useAccount } from '@/contexts/AccountContext';
import { useEntitlement } from '@/hooks/billing/useEntitlement';

import { Paywall } from './Paywall';

interface ProGateProps {
  /** The title of the gated screen. */
  title: string;
  children: ReactNode;
}

/** Renders the paywall in place of a screen, so a link to the screen is gated like a tap. */
export function ProGate({ title, children }: ProGateProps): ReactElement {
  const { entitlements } = useAccount();
  const entitlement = useEntitlement();
  useEffect(() => void entitlements.verify(), [entitlements]);

  if (entitlement.data) return entitlement.data.isPro ? <>{children}</> : <Paywall />;
  return (
    <Screen title={title}>
      <QueryBoundary query={entitlement} />
    </Screen>
  );
}
