import type { ComponentProps, ReactElement } from 'react';

import { Button, Notice } from '@/components/ui';

interface SubmitFooterProps extends ComponentProps<typeof Button> {
  errorMessage: string | undefined;
}

export function SubmitFooter({ errorMessage, ...buttonProps }: SubmitFooterProps): ReactElement {
  return (
    <>
      {errorMessage ? <Notice tone="danger" message={errorMessage} /> : null}
      <Button {...buttonProps} />
    </>
  );
}
