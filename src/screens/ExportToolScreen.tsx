import { Screen } from '../components/common/Screen';
import { CompressTool } from '../components/export/CompressTool';
import { NothingToExport } from '../components/export/NothingToExport';
import { PhotocopyTool } from '../components/export/PhotocopyTool';
import { ToolFrame } from '../components/export/ToolFrame';
import { TOOL_IDS } from '../components/export/tools';
import { ShutDrawersNotice } from '../components/locks/ShutDrawersNotice';
import { useExportSource } from '../hooks/useExportSource';
import type { ScreenProps } from '../types/navigation';

export function ExportToolScreen({ route: { params } }: ScreenProps<'ExportTool'>) {
  const source = useExportSource(params);
  const tool = TOOL_IDS.find((id) => id === params.tool);

  if (!tool || source.documents.length === 0) {
    return (
      <Screen title="Export">
        <ShutDrawersNotice />
        <NothingToExport />
      </Screen>
    );
  }
  if (tool === 'compress') return <CompressTool source={source} />;
  if (tool === 'photocopy') return <PhotocopyTool source={source} />;
  return <ToolFrame tool={tool} source={source} choices={{ tool }} />;
}
