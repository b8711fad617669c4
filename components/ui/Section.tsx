import type { ReactNode } from 'react';

import { AppText } from './AppText';
import { Column } from './Layout';

export function SectionLabel({ title }: { title: string }) {
  return (
    <AppText variant="section" ink="muted" role="heading" aria-level={2}>
      {title}
    </AppText>
  );
}

interface Props {
  title: string;
  /** A sentence under the content. */
  footnote?: string;
  testID?: string;
  children: ReactNode;
}

export function Section({ title, footnote, testID, children }: Props) {
  return (
    <Column testID={testID}>
      <SectionLabel title={title} />
      {children}
      {!!footnote && (
        <AppText variant="meta" ink="muted">
          {footnote}
        </AppText>
      )}
    </Column>
  );
}
