import { FlexWidget, type HexColor, TextWidget } from 'react-native-android-widget';

import { radius } from '../../theme/radius';
import { spacing } from '../../theme/spacing';
import { WIDGET_PALETTES, type WidgetFace, type WidgetRow } from './widgetFace';

type Palette = Record<keyof typeof WIDGET_PALETTES.light, HexColor>;

const ACROSS = { width: 'match_parent', flexDirection: 'row', alignItems: 'center' } as const;
const REST = { flex: 1, width: 0 } as const;

const strong = (fontSize: number, color: HexColor) =>
  ({ fontSize, color, fontWeight: '600' }) as const;

function Row({ row, palette }: { row: WidgetRow; palette: Palette }) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: row.link }}
      accessibilityLabel={`${row.name}, ${row.countdown}`}
      style={{ ...ACROSS, flex: 1 }}
    >
      <FlexWidget style={{ ...REST, marginRight: spacing.sm }}>
        <TextWidget text={row.name} maxLines={1} truncate="END" style={strong(14, palette.text)} />
        <TextWidget text={row.date} style={{ fontSize: 12, color: palette.secondary }} />
      </FlexWidget>
      <TextWidget
        text={row.countdown}
        style={strong(13, row.urgent ? palette.warning : palette.accent)}
      />
    </FlexWidget>
  );
}

function AndroidWidgetView({ face, palette }: { face: WidgetFace; palette: Palette }) {
  return (
    <FlexWidget
      clickAction="OPEN_URI"
      clickActionData={{ uri: face.link }}
      accessibilityLabel={[face.title, face.overdue].filter(Boolean).join(', ')}
      style={{
        width: 'match_parent',
        height: 'match_parent',
        paddingHorizontal: spacing.lg,
        paddingVertical: spacing.md,
        borderRadius: radius.xl,
        backgroundColor: palette.ground,
      }}
    >
      <FlexWidget style={{ ...ACROSS, justifyContent: 'space-between', marginBottom: spacing.xs }}>
        <TextWidget text={face.title} style={strong(13, palette.accent)} />
        <TextWidget text={face.overdue} style={strong(13, palette.danger)} />
      </FlexWidget>
      {face.rows.map((row) => (
        <Row key={row.link} row={row} palette={palette} />
      ))}
      {face.rows.length === 0 && (
        <TextWidget text={face.message} style={{ fontSize: 14, color: palette.secondary }} />
      )}
    </FlexWidget>
  );
}

/** Android picks between the two as the phone's theme changes. */
export const drawAndroidWidget = (face: WidgetFace) => ({
  light: <AndroidWidgetView face={face} palette={WIDGET_PALETTES.light as Palette} />,
  dark: <AndroidWidgetView face={face} palette={WIDGET_PALETTES.dark as Palette} />,
});
