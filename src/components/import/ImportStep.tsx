import { usePreventRemove } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';

import { FormScreen } from '@/components/ui';

interface ImportStepProps {
  title: string;
  /** Handles the header's button, Android's back button and the swipe alike. */
  onBack: () => void;
  footer?: ReactNode;
  children: ReactNode;
}

/** The frame of a step after the first. Going back returns to the previous step. */
export function ImportStep({ onBack, ...props }: ImportStepProps): ReactElement {
  usePreventRemove(true, onBack);
  return <FormScreen leading="back" onLeadingPress={onBack} {...props} />;
}
