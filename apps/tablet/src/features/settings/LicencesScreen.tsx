import { FlashList } from '@shopify/flash-list';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import {
  Button,
  column,
  Header,
  Loaded,
  Row,
  Screen,
  SheetBody,
  showSheet,
  Text,
} from '../../components';
import { goBack } from '../../navigation/navigate';
import { size } from '../../theme';

interface Notice {
  name: string;
  licence: string;
  text: string;
}

async function loadNotices(): Promise<Notice[]> {
  return (await import('./generated/licences.json')).default;
}

/** Joins the lines that were wrapped at a fixed column. A short line keeps its line break. */
function unwrapLines(paragraph: string): string {
  return paragraph.trim().replace(/(.{50})\r?\n\s*/g, '$1 ');
}

function showNotice({ name, text }: Notice): Promise<void> {
  // iOS cannot draw a single `Text` of several hundred lines.
  const paragraphs = text.split(/\n\s*\n/).map(unwrapLines);
  return showSheet(
    (close) => (
      <SheetBody title={name} footer={<Button label="Done" variant="plain" onPress={close} />}>
        {paragraphs.map((paragraph, index) => (
          <Text key={index} variant="detail" tone="supporting" selectable>
            {paragraph}
          </Text>
        ))}
      </SheetBody>
    ),
    { label: name, width: size.column },
  );
}

export function LicencesScreen(): ReactNode {
  const query = useQuery({ queryKey: ['licences'], queryFn: loadNotices });
  return (
    <Screen>
      <Header title="Open-source licences" onBack={goBack} />
      <Loaded query={query} failure="The licences did not load">
        {(notices) => (
          <FlashList
            data={notices}
            keyExtractor={(notice) => notice.name}
            renderItem={({ item }) => (
              <View style={column}>
                <Row
                  mono
                  chevron
                  label={item.name}
                  value={item.licence}
                  onPress={() => showNotice(item)}
                />
              </View>
            )}
          />
        )}
      </Loaded>
    </Screen>
  );
}
