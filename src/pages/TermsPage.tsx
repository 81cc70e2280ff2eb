import type { ReactElement } from 'react';

import { DocumentScreen } from '@/components/legal/DocumentScreen';

export function TermsPage(): ReactElement {
  return <DocumentScreen name="terms" />;
}
