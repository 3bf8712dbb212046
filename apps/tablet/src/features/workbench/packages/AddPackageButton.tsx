import Package from 'lucide-react-native/icons/package';
import type { ReactNode } from 'react';
import { Button } from '../../../components';
import type { JobPartProps } from '../../jobs';
import { showPackages } from './PackagesSheet';

export function AddPackageButton({ job }: JobPartProps): ReactNode {
  if (job.exception !== 'ModuleNotFoundError') return null;
  return (
    <Button
      label="Packages"
      icon={Package}
      variant="secondary"
      onPress={() => showPackages(job.projectId)}
    />
  );
}
