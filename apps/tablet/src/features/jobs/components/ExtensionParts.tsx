import type { ReactNode } from 'react';
import { ErrorBoundary } from '../../../components';
import { useJobExtensions } from '../extensions';
import type { Job } from '../job';

interface ExtensionPartsProps {
  part: 'Actions' | 'Section' | 'InputRow';
  job: Job;
}

/** Draws one part of every extension. A fault in one leaves Stop and the console working. */
export function ExtensionParts({ part, job }: ExtensionPartsProps): ReactNode {
  const extensions = useJobExtensions();
  return Object.entries(extensions).map(([name, extension]) => {
    const Part = extension[part];
    return (
      Part && (
        <ErrorBoundary key={name} name="This panel">
          <Part job={job} />
        </ErrorBoundary>
      )
    );
  });
}
