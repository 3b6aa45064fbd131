import { runInNewContext } from 'node:vm';

import { AppRegistry, NativeModules, Platform } from 'react-native';

import { createPhoneWidget } from '../../src/platform/phone/phoneWidget';

const mockIos = { name: '', layout: '', timeline: [] };

// Both libraries' own JavaScript runs. Only the native modules under them are stood in for.
jest.mock('expo', () => ({
  ...jest.requireActual('expo'),
  requireNativeView: (_module, name) => name,
  requireNativeModule: () => ({
    Widget: class {
      constructor(name, layout) {
        Object.assign(mockIos, { name, layout });
      }
      updateTimeline(timeline) {
        mockIos.timeline = timeline;
      }
    },
  }),
}));
jest.mock('react-native-android-widget', () => {
  jest.requireActual('react-native').NativeModules.AndroidWidget = {
    getWidgetInfo: async (widgetName) => [{ widgetName, widgetId: 7 }],
    drawWidgetById: jest.fn(),
  };
  return jest.requireActual('react-native-android-widget');
});

const CONTENT = {
  appLocked: false,
  overdueCount: 1,
  upcoming: [
    { id: 'car', name: 'Car Insurance', expiryDate: '2027-01-27' },
    { id: 'health', name: 'Health Insurance', expiryDate: '2027-06-30' },
  ],
};

/** Every value of one prop in a drawn tree, in order. */
function valuesOf(tree, prop) {
  const values = [];
  JSON.stringify(tree, (key, value) => {
    if (key === prop && value) values.push(value);
    return value;
  });
  return values;
}

/** Runs the stored source as the extension does: apart from the app, with only SwiftUI in scope. */
function drawOnIos(props, widgetFamily = 'systemMedium') {
  const jsx = (type, given) => (typeof type === 'function' ? type(given) : { type, props: given });
  const layout = runInNewContext(`(${mockIos.layout})`, {
    ...jest.requireActual('@expo/ui/swift-ui'),
    ...jest.requireActual('@expo/ui/swift-ui/modifiers'),
    ...{ _jsx: jsx, _jsxs: jsx },
  });
  return layout(props, { widgetFamily, colorScheme: 'dark' });
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(new Date(2027, 0, 7, 12).getTime()));

if (Platform.OS === 'ios') {
  beforeEach(() => createPhoneWidget().show(CONTENT));

  it('stores an entry for each midnight, with a link on each row', () => {
    const [, tomorrow] = mockIos.timeline;
    const drawn = drawOnIos(tomorrow.props);
    expect([mockIos.name, tomorrow.timestamp]).toEqual([
      'Expiring',
      new Date(2027, 0, 8).getTime(),
    ]);
    expect(valuesOf(drawn, 'text')).toEqual([
      ...['Expiring soon', '1 overdue'],
      ...['Car Insurance', '27 Jan 2027', '19 days left'],
      ...['Health Insurance', '30 Jun 2027', '173 days left'],
    ]);
    expect(valuesOf(drawn, 'destination')).toEqual([
      'paperkin://documents/car',
      'paperkin://documents/health',
    ]);
    expect(JSON.stringify(mockIos.timeline)).not.toContain('null');
  });

  it('ends on an entry with dates and no countdown', () => {
    const drawn = drawOnIos(mockIos.timeline.at(-1).props, 'systemSmall');
    expect(valuesOf(drawn, 'text')).toEqual(['Expiring soon', 'Health Insurance', '30 Jun 2027']);
  });

  it('draws a placeholder with no props', () => {
    expect(valuesOf(drawOnIos({}), 'text')).toEqual(['Paperkin']);
  });
} else {
  const lastDrawn = () => NativeModules.AndroidWidget.drawWidgetById.mock.lastCall;

  it('draws each placed widget, light and dark, with a link on each row', async () => {
    await createPhoneWidget().show(CONTENT);
    const [{ light, dark }, name, id] = lastDrawn();
    expect([name, id]).toEqual(['Expiring', 7]);
    expect(valuesOf(dark, 'text')).toEqual([
      ...['Expiring soon', '1 overdue'],
      ...['Car Insurance', '27 Jan 2027', '20 days left'],
      ...['Health Insurance', '30 Jun 2027', '174 days left'],
    ]);
    expect(valuesOf(light, 'uri')).toEqual([
      'paperkin://expiring',
      'paperkin://documents/car',
      'paperkin://documents/health',
    ]);
  });

  it('waits for the library when started unseen, and counts from the day that it is asked', async () => {
    const register = jest.spyOn(AppRegistry, 'registerHeadlessTask').mockImplementation();
    const widget = createPhoneWidget();
    const refresh = () =>
      register.mock.lastCall[1]()({
        widgetAction: 'WIDGET_UPDATE',
        widgetName: 'Expiring',
        widgetId: 9,
      });

    await Promise.all([refresh(), widget.show(CONTENT)]);
    expect(NativeModules.AndroidWidget.drawWidgetById).toHaveBeenCalledWith(
      expect.anything(),
      'Expiring',
      9,
    );

    Date.now.mockReturnValue(new Date(2027, 0, 27, 0, 10).getTime());
    await refresh();
    expect(valuesOf(lastDrawn()[0].light, 'text')).toContain('Expires today');
  });
}
