import type { LucideIcon } from 'lucide-react-native';
import Braces from 'lucide-react-native/icons/braces';
import CodeXml from 'lucide-react-native/icons/code-xml';
import File from 'lucide-react-native/icons/file';
import FileCode from 'lucide-react-native/icons/file-code';
import FileText from 'lucide-react-native/icons/file-text';
import Hash from 'lucide-react-native/icons/hash';
import Image from 'lucide-react-native/icons/image';
import Table from 'lucide-react-native/icons/table';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useTheme, type SyntaxRole } from '../../../theme';
import { extensionOf, viewKindOf } from '../../files';

/** By the kind of viewer that a file has, or else by its extension. */
const LOOKS = new Map<string, [LucideIcon, SyntaxRole]>([
  ['image', [Image, 'type']],
  ['svg', [Image, 'type']],
  ['table', [Table, 'string']],
  ['markdown', [FileText, 'type']],
  ['py', [FileCode, 'function']],
  ['html', [CodeXml, 'tag']],
  ['htm', [CodeXml, 'tag']],
  ['css', [Hash, 'keyword']],
  ['js', [FileCode, 'number']],
  ['mjs', [FileCode, 'number']],
  ['json', [Braces, 'number']],
  ['txt', [FileText, 'comment']],
]);

export function FileIcon({ path }: { path: string }): ReactNode {
  const { syntax } = useTheme();
  const [Icon, role] = LOOKS.get(viewKindOf(path) ?? extensionOf(path)) ?? [File, 'comment'];
  return (
    <View>
      <Icon color={syntax[role]} size={16} />
    </View>
  );
}
