import type { ReactElement } from 'react';

import { DocumentScreen } from '@/components/legal/DocumentScreen';

export function PrivacyPage(): ReactElement {
  return <DocumentScreen name="privacy" />;
}
