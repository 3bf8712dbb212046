import FolderOpen from 'lucide-react-native/icons/folder-open';
import Package from 'lucide-react-native/icons/package';
import PackagePlus from 'lucide-react-native/icons/package-plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  EmptyState,
  ErrorState,
  Group,
  IconButton,
  Notice,
  Row,
  SheetBody,
  showSheet,
  Skeleton,
} from '../../../components';
import { PACKAGES_FOLDER, useFileQuery } from '../../files';
import { openArticle } from '../../library';
import {
  addFromDevice,
  addFromProject,
  askToRemove,
  readPackages,
  type ListedPackage,
} from './package-actions';

function PackageRow({ projectId, each }: { projectId: string; each: ListedPackage }): ReactNode {
  const { name, summary, version, unmet } = each;
  return (
    <View>
      <Row label={name} detail={summary} value={version}>
        <IconButton
          label={`Remove ${name}`}
          icon={Trash}
          iconSize={18}
          onPress={() => askToRemove(projectId, each)}
        />
      </Row>
      {unmet.length > 0 && (
        <Notice strip tone="warning" message={`${name} also needs: ${unmet.join('; ')}`} />
      )}
    </View>
  );
}

function PackagesSheet({ projectId, onClose }: { projectId: string; onClose(): void }): ReactNode {
  const [refusals, setRefusals] = useState<string[]>([]);
  const { data, error, refetch } = useFileQuery([projectId, PACKAGES_FOLDER, 'packages'], () =>
    readPackages(projectId),
  );
  const footer = (
    <>
      <Button
        label="Add from device"
        icon={PackagePlus}
        onPress={async () => setRefusals(await addFromDevice(projectId))}
      />
      <Button
        label="Add from project"
        icon={FolderOpen}
        variant="secondary"
        onPress={async () => setRefusals(await addFromProject(projectId))}
      />
      <Button label="Done" variant="plain" onPress={onClose} />
    </>
  );
  return (
    <SheetBody title="Packages" icon={Package} footer={footer}>
      {refusals.map((refusal, index) => (
        <Notice key={index} tone="error" message={refusal} />
      ))}
      {!!error && <ErrorState title="Could not list packages" error={error} onRetry={refetch} />}
      {!error && !data && <Skeleton rows={2} rowHeight={48} />}
      {data?.length === 0 && (
        <EmptyState
          icon={Package}
          title="No packages in this project"
          message="Download a pure-Python wheel, whose name ends in none-any.whl, then add it here."
        >
          <Button
            label="Where to find wheels"
            variant="plain"
            onPress={() => {
              onClose();
              openArticle('coilpad/packages');
            }}
          />
        </EmptyState>
      )}
      {!!data?.length && (
        <Group footer="Only this project can import them. They are left out of pushes and search.">
          {data.map((each) => (
            <PackageRow key={each.folder} projectId={projectId} each={each} />
          ))}
        </Group>
      )}
    </SheetBody>
  );
}

export function showPackages(projectId: string): Promise<void> {
  return showSheet((close) => <PackagesSheet projectId={projectId} onClose={() => close()} />, {
    label: 'Packages',
  });
}
