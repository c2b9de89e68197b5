import { DEFAULT_SETTINGS, parseEditorSettings } from './editorSettings';

test.each([undefined, null, 7, 'brush', [[]]])('%p gives the defaults', (storedValue) => {
  expect(parseEditorSettings(storedValue)).toEqual(DEFAULT_SETTINGS);
});

test('invalid and unknown fields do not discard the valid ones', () => {
  const validFields = { tool: 'noise', symmetry: true, recentColors: [0x112233ff] };
  const invalidFields = {
    color: 0x11223380,
    brushSize: '2',
    mode: null,
    isGridVisible: 1,
    zoom: 2,
  };

  expect(parseEditorSettings({ ...validFields, ...invalidFields })).toEqual({
    ...DEFAULT_SETTINGS,
    ...validFields,
  });
});
