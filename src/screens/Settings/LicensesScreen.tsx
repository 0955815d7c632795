import { useState } from 'react';
import { FlatList, Linking, View } from 'react-native';
import type { LicenseNotice } from '../../../core/licenses';
import notices from '../../../generated/licenses.json';
import { Button } from '../../components/ui/Button';
import { Card } from '../../components/ui/Card';
import { ListRow } from '../../components/ui/ListGroup';
import { CONTENT_COLUMN, Screen } from '../../components/ui/Screen';
import { ScreenHeader } from '../../components/ui/ScreenHeader';
import { Sheet } from '../../components/ui/Sheet';
import { Text } from '../../components/ui/Text';
import { showToast } from '../../components/ui/Toast';

function SourceButton({ url }: { url: string }) {
  function openSource() {
    Linking.openURL(url).catch(() => showToast('No browser could open the link.'));
  }
  return (
    <Button
      label="Source code"
      icon="arrowSquareOut"
      tone="secondary"
      size="small"
      className="grow"
      onPress={openSource}
    />
  );
}

function LicenseSheet({ notice, onClose }: { notice: LicenseNotice; onClose: () => void }) {
  return (
    <Sheet
      title={notice.name}
      onClose={onClose}
      footer={notice.sourceUrl ? <SourceButton url={notice.sourceUrl} /> : null}
    >
      {notice.paragraphs.map((paragraph, index) => (
        <Text key={index} variant="caption" color="body">
          {paragraph}
        </Text>
      ))}
    </Sheet>
  );
}

function InterpreterCard({ onReadLicense }: { onReadLicense: () => void }) {
  return (
    <Card className="gap-2 p-3.5">
      <Text role="heading" variant="heading">
        The PHP interpreter
      </Text>
      <Text variant="label" color="body">
        Your code runs on real PHP, built for WebAssembly by the WordPress Playground project. That
        build is free software under the GNU General Public License (GPL), version 2 or later. You
        may copy, change and share it under those terms. It comes with no warranty.
      </Text>
      <Text variant="label" color="body">
        This product includes PHP software, freely available from php.net/software.
      </Text>
      <View className="mt-1 flex-row flex-wrap gap-2">
        <Button
          label="Read the GPL"
          tone="secondary"
          size="small"
          className="grow"
          onPress={onReadLicense}
        />
        <SourceButton url={notices.interpreter.sourceUrl} />
      </View>
    </Card>
  );
}

export function LicensesScreen() {
  const [openNotice, setOpenNotice] = useState<LicenseNotice | null>(null);
  return (
    <Screen>
      <ScreenHeader leading="back" title="Open-source licences" />
      <FlatList
        data={notices.components}
        keyExtractor={notice => notice.name}
        contentContainerClassName={`${CONTENT_COLUMN} pb-6 pt-1`}
        ListHeaderComponent={
          <>
            <InterpreterCard onReadLicense={() => setOpenNotice(notices.interpreter)} />
            <Text role="heading" variant="overline" color="muted" className="mb-2 mt-5 px-1">
              Fonts and libraries
            </Text>
          </>
        }
        renderItem={({ item: notice, index }) => (
          <View
            className={`overflow-hidden border-x border-b border-divider bg-card ${index === 0 ? 'rounded-t-lg border-t' : ''} ${index === notices.components.length - 1 ? 'rounded-b-lg' : ''}`}
          >
            <ListRow
              label={notice.name}
              detail={notice.license}
              onPress={() => setOpenNotice(notice)}
            />
          </View>
        )}
      />
      {openNotice && <LicenseSheet notice={openNotice} onClose={() => setOpenNotice(null)} />}
    </Screen>
  );
}
