import { useState } from 'react';

import { Screen } from '../components/common/Screen';
import { SectionHeader } from '../components/common/SectionHeader';
import { NothingToExport } from '../components/export/NothingToExport';
import { ScopeSheet } from '../components/export/ScopeSheet';
import { SourceCard } from '../components/export/SourceCard';
import { ToolCard } from '../components/export/ToolCard';
import { TOOL_IDS, TOOLS } from '../components/export/tools';
import { ShutDrawersNotice } from '../components/locks/ShutDrawersNotice';
import { useExportSource } from '../hooks/useExportSource';
import type { ScreenProps } from '../types/navigation';

export function ExportScreen({ navigation, route }: ScreenProps<'Export'>) {
  const source = useExportSource(route.params);
  const [isChoosing, setIsChoosing] = useState(false);
  const isEmpty = source.documents.length === 0;
  const isSelection = source.scope.documentIds !== undefined;

  return (
    <Screen title="Export" caption="Copies are made on this device">
      {(isEmpty || !isSelection) && <ShutDrawersNotice />}
      {isEmpty ? (
        <NothingToExport />
      ) : (
        <>
          <SourceCard source={source} onChange={() => setIsChoosing(true)} />
          <SectionHeader title="What kind of copy?" caption="Your originals stay as they are." />
          {TOOL_IDS.map((tool) => (
            <ToolCard
              key={tool}
              {...TOOLS[tool]}
              onPress={() => navigation.navigate('ExportTool', { ...source.scope, tool })}
            />
          ))}
        </>
      )}
      <ScopeSheet
        visible={isChoosing}
        scope={source.scope}
        onChange={(scope) => navigation.setParams(scope)}
        onClose={() => setIsChoosing(false)}
      />
    </Screen>
  );
}
