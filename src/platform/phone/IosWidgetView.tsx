import { HStack, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  containerBackground,
  font,
  foregroundStyle,
  frame,
  layoutPriority,
  lineLimit,
  privacySensitive,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';

import type { WIDGET_PALETTES, WidgetFace, WidgetRow } from './widgetFace';

/** Both are missing while iOS draws its placeholder. */
export interface IosWidgetProps {
  face?: WidgetFace;
  palettes?: typeof WIDGET_PALETTES;
}

/** Its source runs in the widget extension, where only SwiftUI's names and its arguments exist. */
export function IosWidgetView(props: IosWidgetProps, environment: WidgetEnvironment) {
  'widget';
  const { face, palettes } = props;
  if (!face || !palettes) {
    return <Text modifiers={[containerBackground('clear', 'widget')]}>Paperkin</Text>;
  }

  const palette = palettes[environment.colorScheme ?? 'light'];
  const isSmall = environment.widgetFamily === 'systemSmall';

  const strong = (words: string, size: number, color: string, priority: number) => (
    <Text
      modifiers={[
        font({ size, weight: 'semibold' }),
        foregroundStyle(color),
        lineLimit(1),
        layoutPriority(priority),
      ]}
    >
      {words}
    </Text>
  );
  const quiet = (words: string, size: number) => (
    <Text modifiers={[font({ size }), foregroundStyle(palette.secondary)]}>{words}</Text>
  );

  const renderRow = (row: WidgetRow) => {
    const ink = row.urgent ? palette.warning : palette.accent;
    return (
      <Link key={row.link} destination={row.link}>
        <HStack spacing={4} modifiers={[privacySensitive()]}>
          <VStack alignment="leading" spacing={0}>
            {strong(row.name, 13, palette.text, 0)}
            {isSmall ? strong(row.countdown || row.date, 11, ink, 0) : quiet(row.date, 11)}
          </VStack>
          <Spacer minLength={0} />
          {isSmall ? null : strong(row.countdown, 13, ink, 1)}
        </HStack>
      </Link>
    );
  };

  return (
    <VStack
      alignment="leading"
      spacing={6}
      modifiers={[
        frame({ maxWidth: Infinity, maxHeight: Infinity, alignment: 'topLeading' }),
        containerBackground(palette.ground, 'widget'),
        widgetURL(face.link),
      ]}
    >
      <HStack spacing={0}>
        {isSmall && face.overdue ? null : strong(face.title, 12, palette.accent, 0)}
        {isSmall ? null : <Spacer />}
        {strong(face.overdue, 12, palette.danger, 1)}
      </HStack>
      {face.rows.length > 0 ? face.rows.map(renderRow) : quiet(face.message, 13)}
    </VStack>
  );
}
