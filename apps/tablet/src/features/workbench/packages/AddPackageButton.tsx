import { useQuery } from '@tanstack/react-query';
import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { Button } from '../../../components';
import { readTraceback, type Job, type JobPartProps } from '../../jobs';
import { showPackages } from './PackagesSheet';

/** No package would help with a module that the runner refuses in its own words, such as tkinter. */
async function lacksModule(job: Job): Promise<boolean> {
  return (await readTraceback(job))?.text.includes('No module named') ?? false;
}

export function AddPackageButton({ job }: JobPartProps): ReactNode {
  const { data: isWanted } = useQuery({
    queryKey: ['lacks-module', job.id],
    queryFn: () => lacksModule(job),
    enabled: job.exception === 'ModuleNotFoundError',
  });
  if (!isWanted) return null;
  return (
    <Button
      label="Packages"
      icon={Package}
      variant="secondary"
      onPress={() => showPackages(job.projectId)}
    />
  );
}
